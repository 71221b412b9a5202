import { escapeHtml } from '../../utils/escapeHtml';

/** Markup that is safe to embed. Only `html` creates it, so unescaped text cannot become markup. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | readonly HtmlValue[];

function toMarkup(value: HtmlValue | undefined): string {
  if (value === false || value === undefined) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeHtml(String(value));
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every text and number. Lists are joined, and `false` is omitted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}

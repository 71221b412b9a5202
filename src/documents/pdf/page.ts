import type { Letterhead } from '../../domain/orders/letterhead';
import { html, type Html } from './html';
import type { PdfContext } from './pdfContext';
import { buildStylesheet } from './stylesheet';

export interface Page {
  letterhead: Letterhead;
  /** The kind of document, with its number if it has one. */
  name: string;
  title: string;
  /** A fact with an empty value is omitted. */
  facts: readonly { label: string; value: string }[];
  content: Html;
}

function renderFacts(facts: Page['facts']): Html | false {
  const cells = facts
    .filter(({ value }) => value !== '')
    .map(
      ({ label, value }) =>
        html`<div>
          <p class="label">${label}</p>
          <p class="text">${value}</p>
        </div>`,
    );
  return cells.length > 0 && html`<div class="facts">${cells}</div>`;
}

/** The renderer's web view has JavaScript on, so the policy forbids scripts and all requests. */
export function renderPage(page: Page, context: PdfContext): string {
  const { t, language, formatters, today, paperSize } = context;
  const { letterhead, name, title, facts, content } = page;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${name}</title>
        ${buildStylesheet(paperSize)}
      </head>
      <body>
        <header>
          <div class="letterhead">
            <p class="business">${letterhead.businessName}</p>
            <p class="secondary text">${letterhead.businessContact}</p>
          </div>
          <div class="identity">
            <strong>${name}</strong>
            <p class="secondary">
              ${t('pdf.createdOn', { date: formatters.formatFullDate(today) })}
            </p>
          </div>
        </header>
        <h1>${title}</h1>
        ${renderFacts(facts)} ${content}
      </body>
    </html>`.markup;
}

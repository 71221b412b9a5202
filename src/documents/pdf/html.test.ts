import { html } from './html';

test('escapes the characters that end a text or an attribute', () => {
  expect(html`${`<>&"'`}`.markup).toBe('&#60;&#62;&#38;&#34;&#39;');
});

test('escapes a text once when its markup is nested in a list', () => {
  expect(html`${[html`<b>${'&'}</b>`, '<']}`.markup).toBe('<b>&#38;</b>&#60;');
});

test('omits false and keeps zero', () => {
  expect(html`${false}${0}`.markup).toBe('0');
});

import type { PaperSize } from '../../services/PdfRenderer';
import { lightColors as colors, printColors } from '../../theme/colors';
import { html, type Html } from './html';

/**
 * Android takes the page margin from `@page`, and iOS from the renderer's `padding` option. Only
 * iOS supports `-webkit-touch-callout`, so the condition keeps it from applying both.
 */
export function buildStylesheet(paperSize: PaperSize): Html {
  return html`<style>
    @supports not (-webkit-touch-callout: none) {
      @page {
        size: ${paperSize};
        margin: 42pt 42pt 50pt;
        @bottom-right {
          content: counter(page) ' / ' counter(pages);
          font: 8pt sans-serif;
          color: ${colors.secondaryText};
        }
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    html {
      background: ${printColors.paper};
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    body {
      color: ${colors.text};
      font:
        9.5pt/1.4 -apple-system,
        Roboto,
        'Helvetica Neue',
        Arial,
        sans-serif;
      overflow-wrap: break-word;
    }
    h1,
    h2,
    h3,
    strong {
      color: ${colors.heading};
      font-weight: 700;
    }
    h1 {
      font-size: 17pt;
      font-weight: 800;
      line-height: 1.2;
    }
    h2 {
      margin-top: 26pt;
      padding-bottom: 5pt;
      border-bottom: 1.5pt solid ${colors.heading};
      font-size: 12pt;
      break-after: avoid;
    }
    h3 {
      margin: 18pt 0 5pt;
      font-size: 10.5pt;
      break-after: avoid;
    }
    th,
    .label {
      color: ${colors.secondaryText};
      font-size: 7pt;
      font-weight: 800;
      letter-spacing: 0.7pt;
      text-transform: uppercase;
    }
    .text {
      white-space: pre-line;
    }
    .secondary {
      color: ${colors.secondaryText};
      font-size: 8.5pt;
      font-weight: 400;
    }

    header {
      display: flex;
      gap: 24pt;
      margin-bottom: 18pt;
      padding-bottom: 14pt;
      border-bottom: 2.5pt solid ${colors.primary};
    }
    .letterhead {
      flex: 1;
      min-width: 0;
    }
    .business {
      color: ${colors.primary};
      font-size: 15pt;
      font-weight: 800;
      line-height: 1.25;
    }
    .identity {
      max-width: 45%;
      text-align: right;
    }
    .identity strong {
      font-size: 15pt;
      font-weight: 800;
      line-height: 1.25;
    }
    .facts {
      display: flex;
      gap: 18pt;
      margin-top: 10pt;
      padding: 10pt 12pt;
      border-radius: 6pt;
      background: ${colors.background};
    }
    .facts > div {
      flex: 1;
      min-width: 0;
    }

    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    thead {
      display: table-header-group;
    }
    tbody,
    .unbroken {
      break-inside: avoid;
    }
    th,
    td {
      padding: 4.5pt 6pt;
      text-align: left;
      vertical-align: top;
    }
    th {
      border-bottom: 1pt solid ${colors.heading};
    }
    tbody {
      border-bottom: 0.5pt solid ${colors.border};
    }
    .detail td {
      padding-top: 0;
    }
    .number {
      text-align: right;
      font-variant-numeric: tabular-nums;
    }
    .date {
      width: 15%;
    }
    .employee {
      width: 17%;
    }
    .time {
      width: 21%;
    }
    .break {
      width: 10%;
    }
    .hours {
      width: 12%;
    }
    .amount {
      width: 28%;
    }

    .subtotal {
      padding: 5pt 6pt 0;
      break-before: avoid;
    }
    .subtotal strong {
      margin-left: 9pt;
    }
    .total {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      gap: 12pt;
      margin-top: 14pt;
      padding: 8pt 12pt;
      border-radius: 6pt;
      background: ${colors.successContainer};
      break-before: avoid;
      break-inside: avoid;
    }
    .total .figure {
      font-size: 14pt;
      font-weight: 800;
      white-space: nowrap;
    }
    .signature {
      width: 62%;
      margin-top: 16pt;
      break-inside: avoid;
    }
    .signature svg,
    .signature .blank {
      display: block;
      width: 170pt;
      height: 85pt;
    }
    .signature .blank {
      height: 50pt;
    }
    .signer {
      padding-top: 3pt;
      border-top: 0.75pt solid ${colors.heading};
    }
    .notice {
      break-before: avoid;
      margin-top: 12pt;
      padding: 3pt 9pt;
      border-left: 2.5pt solid ${colors.warningAccent};
      break-inside: avoid;
    }
  </style>`;
}

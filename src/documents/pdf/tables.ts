import { isAdjustment } from '../../domain/entries/entryState';
import type { OrderEntries } from '../../domain/hours/filterEntries';
import { getOperationName } from '../../domain/orders/operations';
import { getLocalDate } from '../../domain/time/timestamps';
import type { Material, TimeEntry } from '../../types/timeEntry';
import { groupBy } from '../../utils/collections';
import { formatQuantity } from '../hoursText';
import { html, type Html } from './html';
import type { PdfContext } from './pdfContext';

function renderEntryDetail(text: string): Html {
  return html`<tr class="detail">
    <td></td>
    <td colspan="5" class="secondary text">${text}</td>
  </tr>`;
}

/** Each entry is its own `tbody`, which keeps it on one page with its note. */
export function renderEntryTable(
  { order, entries }: OrderEntries,
  { includesNotes }: { includesNotes: boolean },
  { t, formatters }: PdfContext,
): Html {
  function renderEntry(entry: TimeEntry, dateText: string): Html {
    const { breakMin } = entry;
    return html`<tbody>
      <tr>
        <td>${dateText}</td>
        <td><strong>${getOperationName(order, entry.operationId)}</strong></td>
        <td>${entry.employeeName}</td>
        <td>${formatters.formatInterval(entry)}</td>
        <td class="number">${breakMin > 0 && t('common.minutes', { minutes: breakMin })}</td>
        <td class="number"><strong>${formatters.formatHours(entry.durationMin)}</strong></td>
      </tr>
      ${isAdjustment(entry) && renderEntryDetail(t('documents.adjustment'))}
      ${includesNotes && entry.note !== '' && renderEntryDetail(entry.note)}
    </tbody>`;
  }

  const entriesByDate = groupBy(entries, entry => getLocalDate(entry.start));
  const rows = [...entriesByDate].map(([date, dayEntries]) => {
    const dateText = formatters.formatFullDate(date);
    return dayEntries.map(entry => renderEntry(entry, dateText));
  });
  return html`<table>
    <thead>
      <tr>
        <th class="date">${t('pdf.columns.date')}</th>
        <th>${t('pdf.columns.operation')}</th>
        <th class="employee">${t('pdf.columns.employee')}</th>
        <th class="time">${t('pdf.columns.time')}</th>
        <th class="break number">${t('pdf.columns.break')}</th>
        <th class="hours number">${t('pdf.columns.hours')}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export interface AmountRow {
  name: string;
  amount: string;
}

/** Renders nothing without `rows`. */
export function renderAmountTable(
  title: string,
  header: AmountRow,
  rows: readonly AmountRow[],
): Html | false {
  const bodies = rows.map(
    ({ name, amount }) =>
      html`<tbody>
        <tr>
          <td>${name}</td>
          <td class="number"><strong>${amount}</strong></td>
        </tr>
      </tbody>`,
  );
  return (
    rows.length > 0 &&
    html`<h3>${title}</h3>
      <table>
        <thead>
          <tr>
            <th>${header.name}</th>
            <th class="amount number">${header.amount}</th>
          </tr>
        </thead>
        ${bodies}
      </table>`
  );
}

export function renderMaterialTable(
  title: string,
  materials: readonly Material[],
  { t, language }: PdfContext,
): Html | false {
  return renderAmountTable(
    title,
    { name: t('pdf.columns.material'), amount: t('pdf.columns.quantity') },
    materials.map(material => ({
      name: material.name,
      amount: formatQuantity(material, language),
    })),
  );
}

export function renderTotal(label: string, figure: string): Html {
  return html`<div class="total">
    <strong>${label}</strong><strong class="figure">${figure}</strong>
  </div>`;
}

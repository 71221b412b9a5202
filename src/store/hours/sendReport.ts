import type { TextFile } from '../../documents/documentContext';
import { buildHoursCsv } from '../../documents/hoursCsv';
import { buildMaterialsCsv } from '../../documents/materialsCsv';
import type { ReportMail } from '../../documents/reportMail';
import { listReportRows } from '../../documents/reportRows';
import {
  buildReportFileName,
  describeFilters,
  describeRange,
} from '../../documents/reportSelection';
import type { CachedFile } from '../../services/FileStore';
import type { Result } from '../../types/result';
import { yieldToEventLoop } from '../../utils/mapInSlices';
import { getDocumentContext } from '../files/getDocumentContext';
import { openMail } from '../files/openMail';
import { renderTimesheetPdf } from '../pdf/pdfThunks';
import { selectRequiredProfile } from '../selectors';
import type { AppThunk } from '../storeTypes';

interface ReportOptions {
  recipient: string | null;
  includesNotes: boolean;
  includesPdf: boolean;
}

/** Writes the attachments from the previewed `report`, so that they match its summary. */
export function sendReport(
  { selection, book, tables, subject, body }: ReportMail,
  { recipient, includesNotes, includesPdf }: ReportOptions,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    // Lets the busy indicator appear before a long table blocks the JavaScript thread.
    await yieldToEventLoop();
    const profile = selectRequiredProfile(getState());
    const context = getDocumentContext(profile, services.deviceLocale.getSettings());
    const rows = listReportRows(book.orders);
    const attachments: (TextFile | CachedFile)[] = tables.map(table => ({
      name: buildReportFileName(table, selection, context.t),
      text:
        table === 'hours'
          ? buildHoursCsv(rows, context, { includesNotes })
          : buildMaterialsCsv(rows, context),
    }));
    if (includesPdf) {
      const title = describeRange(selection, context.t);
      const filterDescription = describeFilters(selection, context.t);
      const fileName = buildReportFileName('timesheet', selection, context.t);
      const pdf = await dispatch(
        renderTimesheetPdf({ title, filterDescription, rows, includesNotes }, fileName),
      );
      if (!pdf.ok) {
        return pdf;
      }
      attachments.push(pdf.value);
    }
    return dispatch(openMail({ recipient, subject, body, attachments }));
  };
}

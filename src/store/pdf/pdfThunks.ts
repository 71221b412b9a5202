import { LIMITS } from '../../constants/limits';
import { buildFileName } from '../../documents/fileNames';
import { buildJobSheetHtml } from '../../documents/pdf/jobSheetHtml';
import { buildTimesheetHtml, type Timesheet } from '../../documents/pdf/timesheetHtml';
import { getLetterhead } from '../../domain/orders/letterhead';
import type { CachedFile } from '../../services/FileStore';
import type { PdfRequest } from '../../services/PdfRenderer';
import type { Services } from '../../services/Services';
import type { OrderRecords } from '../../types/order';
import type { Result } from '../../types/result';
import { yieldToEventLoop } from '../../utils/mapInSlices';
import { fail, succeed } from '../../utils/result';
import { openMail } from '../files/openMail';
import { selectRequiredProfile } from '../selectors';
import type { AppThunk } from '../storeTypes';
import { getPdfContext } from './getPdfContext';

type PdfThunk = AppThunk<Promise<Result<CachedFile>>>;

async function renderPdf(request: PdfRequest, services: Services): Promise<Result<CachedFile>> {
  try {
    return succeed(await services.pdfRenderer.renderPdf(request));
  } catch (error) {
    services.logger.logError('Rendering the PDF failed', error);
    return fail('pdfFailed');
  }
}

export function renderTimesheetPdf(timesheet: Timesheet, fileName: string): PdfThunk {
  return async (_dispatch, getState, { services }) => {
    if (timesheet.rows.length > LIMITS.maxPdfEntryCount) {
      return fail('timesheetTooLong');
    }
    const profile = selectRequiredProfile(getState());
    const context = getPdfContext(profile, services);
    const html = buildTimesheetHtml(timesheet, profile, context);
    return renderPdf({ fileName, html, paperSize: context.paperSize }, services);
  };
}

export function renderJobSheetPdf(records: OrderRecords): PdfThunk {
  return async (_dispatch, getState, { services }) => {
    if (records.entries.length > LIMITS.maxPdfEntryCount) {
      return fail('jobSheetTooLong');
    }
    // Lets the busy indicator appear before a long sheet blocks the JavaScript thread.
    await yieldToEventLoop();
    const profile = selectRequiredProfile(getState());
    const context = getPdfContext(profile, services);
    const fileName = buildFileName([records.order.number, context.t('pdf.jobSheet')], 'pdf');
    const html = buildJobSheetHtml(records, getLetterhead(records.order, profile), context);
    return renderPdf({ fileName, html, paperSize: context.paperSize }, services);
  };
}

export function shareJobSheet(records: OrderRecords): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { services: { mailer, logger } }) => {
    const file = await dispatch(renderJobSheetPdf(records));
    if (!file.ok) {
      return file;
    }
    try {
      await mailer.shareFile(file.value);
      return succeed(undefined);
    } catch (error) {
      logger.logError('Opening the share sheet failed', error);
      return fail('shareFailed');
    }
  };
}

/** The mail is for the customer, whose address the app does not know, so it has no recipient. */
export function mailJobSheet(records: OrderRecords): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    const file = await dispatch(renderJobSheetPdf(records));
    if (!file.ok) {
      return file;
    }
    const profile = selectRequiredProfile(getState());
    const { t } = getPdfContext(profile, services);
    const { number, title } = records.order;
    const { businessName } = getLetterhead(records.order, profile);
    const sender = `${profile.displayName}\n${businessName}`.trim();
    return dispatch(
      openMail({
        recipient: null,
        subject: t('pdf.mailSubject', { number, title }),
        body: t('pdf.mailBody', { title, sender }),
        attachments: [file.value],
      }),
    );
  };
}

import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { CachedFile } from '../../FileStore';
import type { PaperSize, PdfRenderer, PdfRequest } from '../../PdfRenderer';
import { allocateCachedFile } from './fileCache';

/** In points. */
const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** Only iOS reads these. Its defaults are beige paper and a margin of 10 points. */
const IOS_PAGE_OPTIONS = { bgColor: '#FFFFFF', padding: 42 };

async function renderToCache({ fileName, html, paperSize }: PdfRequest): Promise<CachedFile> {
  const file = await allocateCachedFile(fileName);
  const { filePath } = await generatePDF({
    html,
    ...PAPER_DIMENSIONS[paperSize],
    ...IOS_PAGE_OPTIONS,
  });
  await moveFile(filePath, file.path);
  return file;
}

export function createPdfRenderer(): PdfRenderer {
  // The library has one web view: Android rejects a second job, and iOS never settles the first.
  let previousJob: Promise<unknown> = Promise.resolve();

  return {
    renderPdf(request) {
      const startJob = () => renderToCache(request);
      const job = previousJob.then(startJob, startJob);
      previousJob = job;
      return job;
    },
  };
}

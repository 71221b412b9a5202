import type { FileStore } from '../../src/services/FileStore';
import type { PdfRenderer, PdfRequest } from '../../src/services/PdfRenderer';
import { createFailureSwitch } from './createFailureSwitch';

/** The text of each `.pdf` file that it writes is the requested HTML. */
export interface FakePdfRenderer extends PdfRenderer {
  requests: PdfRequest[];
  setFailing(isFailing: boolean): void;
}

export function createFakePdfRenderer(fileStore: FileStore): FakePdfRenderer {
  const requests: PdfRequest[] = [];
  const failure = createFailureSwitch('PDF rendering');

  return {
    requests,
    async renderPdf(request) {
      failure.throwIfFailing();
      requests.push(request);
      return fileStore.writeText(request.fileName, request.html);
    },
    setFailing: failure.setFailing,
  };
}

import type { CachedFile } from './FileStore';

export type PaperSize = 'A4' | 'Letter';

export interface PdfRequest {
  /** Ends in `.pdf`. */
  fileName: string;
  html: string;
  paperSize: PaperSize;
}

export interface PdfRenderer {
  /** Rejects when rendering fails. `FileStore` removes the file with the other cached files. */
  renderPdf(request: PdfRequest): Promise<CachedFile>;
}

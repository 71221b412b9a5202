import { Platform } from 'react-native';
import type { PDFOptions } from 'react-native-html-to-pdf';
import { createNativeError } from './createNativeError';
import { fileSystemMock } from './fileSystemMock';

const createState = () => ({
  isConverting: false,
  /** The number of coming jobs that fail. */
  failureCount: 0,
  printedPages: [] as { width: number; height: number; paperColor: string }[],
});

export const htmlToPdfMock = {
  ...createState(),
  reset: (): unknown => Object.assign(htmlToPdfMock, createState()),
};

/** Replaces `react-native-html-to-pdf`. The text of a rendered file is its HTML. */
export const htmlToPdfModule = {
  async generatePDF({ html, width = 612, height = 792, bgColor = '#F6F5F0' }: PDFOptions) {
    if (htmlToPdfMock.isConverting) {
      throw createNativeError('CONVERSION_IN_PROGRESS');
    }
    htmlToPdfMock.isConverting = true;
    await new Promise(resolve => setImmediate(resolve));
    htmlToPdfMock.isConverting = false;

    if (htmlToPdfMock.failureCount > 0) {
      htmlToPdfMock.failureCount -= 1;
      throw createNativeError('PDF_WRITE_FAILED');
    }
    const paperColor = Platform.OS === 'ios' ? bgColor : '#FFFFFF';
    const jobCount = htmlToPdfMock.printedPages.push({ width, height, paperColor });
    return { filePath: fileSystemMock.addTemporaryFile(`PDF_${jobCount}.pdf`, html) };
  },
};

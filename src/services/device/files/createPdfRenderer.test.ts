import '../../../../test/device/mockDeviceLibraries';
import { fileSystemMock } from '../../../../test/device/fileSystemMock';
import { htmlToPdfMock } from '../../../../test/device/htmlToPdfMock';
import type { PdfRequest } from '../../PdfRenderer';
import { createPdfRenderer } from './createPdfRenderer';
import { fileStore } from './fileStore';

const REQUEST: PdfRequest = { fileName: 'WO-0012.pdf', html: '<p>Tiling</p>', paperSize: 'A4' };

test('returns a file whose path ends in fileName', async () => {
  const file = await createPdfRenderer().renderPdf(REQUEST);

  expect(file).toEqual({ name: 'WO-0012.pdf', path: expect.stringMatching(/\/WO-0012\.pdf$/) });
});

test.each([
  { paperSize: 'A4', width: 595, height: 842 },
  { paperSize: 'Letter', width: 612, height: 792 },
] as const)('prints on white $paperSize paper', async ({ paperSize, width, height }) => {
  await createPdfRenderer().renderPdf({ ...REQUEST, paperSize });

  expect(htmlToPdfMock.printedPages).toEqual([{ width, height, paperColor: '#FFFFFF' }]);
});

test('leaves no file that removeAllFiles would miss', async () => {
  await createPdfRenderer().renderPdf(REQUEST);

  await fileStore.removeAllFiles();

  expect(fileSystemMock.getPaths()).toEqual([]);
});

test('renders both documents when two jobs start together', async () => {
  const { renderPdf } = createPdfRenderer();

  const files = await Promise.all([
    renderPdf({ ...REQUEST, html: 'first' }),
    renderPdf({ ...REQUEST, html: 'second' }),
  ]);

  expect(await Promise.all(files.map(fileStore.readText))).toEqual(['first', 'second']);
});

test('rejects only the job that fails', async () => {
  const { renderPdf } = createPdfRenderer();
  htmlToPdfMock.failureCount = 1;

  const outcomes = await Promise.allSettled([renderPdf(REQUEST), renderPdf(REQUEST)]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

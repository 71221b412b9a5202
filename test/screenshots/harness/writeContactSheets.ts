import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { openPage } from '../../browser/harness/browser';

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 12px;
    margin: 0; padding: 12px; background: #8a958d; font: bold 14px sans-serif }
  figure { margin: 0 }
  figcaption { width: 0; min-width: 100%; margin-bottom: 4px }
  img { display: block; zoom: 0.5 }`;

async function renderFigure(filePath: string): Promise<string> {
  const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
  const caption = path.basename(filePath, '.png');
  return `<figure><figcaption>${caption}</figcaption><img src="${source}"></figure>`;
}

/** Replaces `outputDirectory` with numbered pictures that each show several screenshots. */
export async function writeContactSheets(
  screenshotPaths: string[],
  outputDirectory: string,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const page = await openPage({ viewport: { width: 2100, height: 1850 } });

  for (let index = 0; index * SCREENSHOTS_PER_SHEET < screenshotPaths.length; index += 1) {
    const start = index * SCREENSHOTS_PER_SHEET;
    const figures = await Promise.all(
      screenshotPaths.slice(start, start + SCREENSHOTS_PER_SHEET).map(renderFigure),
    );
    await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: path.join(outputDirectory, `${index + 1}.png`) });
  }
}

import { mkdir, readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = 'artifacts/screenshots';
const OUTPUT_DIRECTORY = 'artifacts/contact-sheets';
const COLUMN_COUNT = 5;
const CELL_WIDTH = 390;

/** A screenshot is `<variant>/<feature>-<state>.png`, and appears on these two sheets. */
function getSheetPaths(screenshotPath: string): string[] {
  const fileName = basename(screenshotPath);
  const [feature] = fileName.split('-');
  return [`features/${feature}-${dirname(screenshotPath)}.png`, `states/${fileName}`];
}

async function writeSheet(sheetPath: string, screenshotPaths: string[]): Promise<void> {
  const cells = await Promise.all(
    screenshotPaths.map((path) =>
      sharp(join(SCREENSHOT_DIRECTORY, path)).resize(CELL_WIDTH).toBuffer(),
    ),
  );
  const grid = { across: Math.min(COLUMN_COUNT, cells.length), shim: 12, background: 'gray' };
  const sheet = cells.length > 1 ? sharp(cells, { join: grid }) : sharp(cells[0]);
  await mkdir(join(OUTPUT_DIRECTORY, dirname(sheetPath)), { recursive: true });
  await sheet.png().toFile(join(OUTPUT_DIRECTORY, sheetPath));
}

const entries = await readdir(SCREENSHOT_DIRECTORY, { recursive: true });
const screenshotPaths = entries.filter((path) => path.endsWith('.png')).sort();
for (const sheetPath of new Set(screenshotPaths.flatMap(getSheetPaths))) {
  const cellPaths = screenshotPaths.filter((path) => getSheetPaths(path).includes(sheetPath));
  await writeSheet(sheetPath, cellPaths);
}
console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}, contact sheets in ${OUTPUT_DIRECTORY}.`);

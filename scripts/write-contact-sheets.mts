import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = 'artifacts/screenshots';
const OUTPUT_DIRECTORY = 'artifacts/contact-sheets';
const COLUMN_COUNT = 5;
const CELL_WIDTH = 390;

/** Screenshots are named `<feature>-<state>.png`. Each feature gets one sheet per variant. */
async function writeContactSheets(variant: string): Promise<void> {
  const fileNames = (await readdir(join(SCREENSHOT_DIRECTORY, variant))).sort();
  for (const feature of new Set(fileNames.map((fileName) => fileName.split('-')[0]))) {
    const cells = await Promise.all(
      fileNames
        .filter((fileName) => fileName.startsWith(`${feature}-`))
        .map((fileName) =>
          sharp(join(SCREENSHOT_DIRECTORY, variant, fileName))
            .resize(CELL_WIDTH)
            .toBuffer(),
        ),
    );
    const grid = { across: Math.min(COLUMN_COUNT, cells.length), shim: 12, background: 'gray' };
    const sheet = cells.length > 1 ? sharp(cells, { join: grid }) : sharp(cells[0]);
    await sheet.png().toFile(join(OUTPUT_DIRECTORY, `${feature}-${variant}.png`));
  }
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const variant of await readdir(SCREENSHOT_DIRECTORY)) await writeContactSheets(variant);
console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}, contact sheets in ${OUTPUT_DIRECTORY}.`);

import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/phone';

export interface PhoneBundle {
  platform: string;
  bytecodeBytes: number;
  sources: string[];
}

/** Exports the production entry for iOS and Android. The settings only have to be present. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://quanh.example',
      EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
    },
  });
  return Promise.all(
    ['ios', 'android'].map(async (platform) => {
      const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
      const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
      if (!fileName) throw new Error(`directory=${directory} holds no Hermes bytecode`);
      const { sources } = JSON.parse(
        await readFile(join(directory, `${fileName}.map`), 'utf8'),
      ) as { sources: string[] };
      return { platform, sources, bytecodeBytes: (await stat(join(directory, fileName))).size };
    }),
  );
}

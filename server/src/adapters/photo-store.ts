import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface PhotoStore {
  write(fileName: string, content: Buffer): Promise<void>;
  read(fileName: string): Promise<Buffer>;
  delete(fileName: string): Promise<void>;
}

export function createDirectoryPhotoStore(directory: string): PhotoStore {
  return {
    async write(fileName, content) {
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, fileName), content, { flush: true });
    },
    read: (fileName) => readFile(join(directory, fileName)),
    delete: (fileName) => rm(join(directory, fileName), { force: true }),
  };
}

import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openapi.js';
import { ROUTES } from '../src/modules/index.js';

const outputFile = new URL('../openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(buildOpenApiDocument(ROUTES), null, 2)}\n`);

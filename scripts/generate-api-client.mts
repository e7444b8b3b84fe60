import { readFile, writeFile } from 'node:fs/promises';
import { createClient } from '@hey-api/openapi-ts';

const OPENAPI_FILE = './server/openapi.json';
const OUTPUT_DIRECTORY = './src/services/api/generated';

interface OpenApiDocument {
  components: { schemas: { AppConfig: { example: unknown } } };
}

await createClient({
  input: OPENAPI_FILE,
  // Deleting the directory first would make a running bundler lose track of it.
  output: { path: OUTPUT_DIRECTORY, clean: false },
  logs: { level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    // Every call names its client, so that no module-level instance is shared.
    { name: '@hey-api/sdk', client: false },
    { name: '@tanstack/react-query', infiniteQueryOptions: false, mutationOptions: false },
  ],
});

// The app needs the server's rules on a first launch without a connection.
const document = JSON.parse(await readFile(OPENAPI_FILE, 'utf8')) as OpenApiDocument;
const defaultConfig = JSON.stringify(document.components.schemas.AppConfig.example, null, 2);
await writeFile(
  `${OUTPUT_DIRECTORY}/config.gen.ts`,
  `// This file is generated from the OpenAPI file.\n\nimport type { AppConfig } from './types.gen';\n\nexport const DEFAULT_CONFIG: AppConfig = ${defaultConfig};\n`,
);

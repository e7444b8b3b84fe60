import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED_DIRECTORIES = ['src/services/api/generated', 'server/migrations'];

function readGeneratedFiles(): Map<string, string> {
  const paths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return new Map(
    ['server/openapi.json', ...paths].map((path) => [path, readFileSync(path, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', 'generate:api']);
execFileSync('npm', ['run', 'db:generate', '--prefix', 'server']);

const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => previousFiles.get(path) !== content)
  .map(([path]) => path);
if (stalePaths.length > 0) {
  throw new Error(
    `These generated files were stale and have been rewritten: ${stalePaths.join(', ')}`,
  );
}

import { isUtf8 } from 'node:buffer';
import { chunk } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { hasDuplicatePlace } from '../places/places.repository.js';
import { readCsvRecords } from './csv-reader.js';
import { formatSkippedRecords, type ImportReport } from './import-report.js';
import { readJsonRecords } from './json-reader.js';
import {
  insertImportedPlaces,
  lockImports,
  selectStoredImportKeys,
} from './place-import.repository.js';
import { validateRecords, type ImportCandidate } from './place-import.rules.js';
import type { SourceRecord } from './source-record.js';

const BATCH_SIZE = 500;

type ProgressListener = (message: string) => void;

function readRecords(content: Uint8Array): SourceRecord[] {
  if (!isUtf8(content)) throw new Error('The file is not UTF-8 text. Save it as UTF-8.');
  const text = new TextDecoder().decode(content);
  if (text.trim() === '') throw new Error('The file is empty.');
  return /^\s*[{[]/.test(text) ? readJsonRecords(text) : readCsvRecords(text);
}

/**
 * Compares with the stored places before any is inserted, so that two records of one file with
 * the same name, such as neighbouring branches of a chain, are both imported.
 */
async function excludeStoredPlaces(
  transaction: Executor,
  candidates: ImportCandidate[],
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const report: ImportReport = { imported: [], skipped: [] };
  for (const batch of chunk(candidates, BATCH_SIZE)) {
    const storedKeys = await selectStoredImportKeys(
      transaction,
      batch.map((candidate) => candidate.importKey),
    );
    for (const candidate of batch) {
      const { location, importKey } = candidate;
      if (storedKeys.has(importKey)) report.skipped.push({ location, reason: 'alreadyImported' });
      else if (await hasDuplicatePlace(transaction, candidate))
        report.skipped.push({ location, reason: 'duplicate' });
      else report.imported.push(candidate);
    }
    onProgress(`Checked ${report.imported.length + report.skipped.length} of ${candidates.length}`);
  }
  return report;
}

/** Imports a GeoJSON, Overpass JSON or CSV file in one transaction. Throws for a bad file. */
export async function importPlaces(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  content: Uint8Array,
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const records = readRecords(content);
  const { candidates, skipped } = validateRecords(records);
  if (candidates.length === 0) {
    const summary = `The file has no valid place (recordCount=${records.length}).`;
    throw new Error([summary, ...formatSkippedRecords(skipped)].join('\n'));
  }
  onProgress(`Read ${records.length} records`);
  return database.transaction(async (transaction) => {
    await lockImports(transaction);
    const report = await excludeStoredPlaces(transaction, candidates, onProgress);
    for (const [index, batch] of chunk(report.imported, BATCH_SIZE).entries()) {
      await insertImportedPlaces(transaction, batch, clock.now());
      onProgress(`Wrote ${index * BATCH_SIZE + batch.length} of ${report.imported.length}`);
    }
    return { imported: report.imported, skipped: [...skipped, ...report.skipped] };
  });
}

import { countBy, groupBy } from 'es-toolkit';
import { SKIP_REASONS, type ImportCandidate, type SkippedRecord } from './place-import.rules.js';

export interface ImportReport {
  imported: ImportCandidate[];
  skipped: SkippedRecord[];
}

const MAX_EXAMPLE_COUNT = 3;

/** One line for each reason, with its count and its first locations. */
export function formatSkippedRecords(skipped: SkippedRecord[]): string[] {
  return Object.entries(groupBy(skipped, ({ reason }) => SKIP_REASONS[reason])).map(
    ([reason, records]) => {
      const examples = records.slice(0, MAX_EXAMPLE_COUNT).map((record) => record.location);
      if (records.length > MAX_EXAMPLE_COUNT) examples.push('...');
      return `  ${reason}: ${records.length} (${examples.join(', ')})`;
    },
  );
}

export function formatImportReport({ imported, skipped }: ImportReport): string {
  const countByType = countBy(imported, (place) => place.type);
  return [
    `Imported: ${imported.length}`,
    ...Object.entries(countByType)
      .map(([type, count]) => `  ${type}: ${count}`)
      .sort(),
    `Skipped: ${skipped.length}`,
    ...formatSkippedRecords(skipped),
  ].join('\n');
}

import { parse } from 'csv-parse/sync';
import { NAME_KEYS } from './place-tags.rules.js';
import { buildTags, findTag, normalizeKey, type SourceRecord } from './source-record.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LAT_KEYS = ['lat', 'latitude', 'y', 'vido'];
const LNG_KEYS = ['lng', 'lon', 'long', 'longitude', 'x', 'kinhdo'];
const MAX_HEADER_LINE = 20;

function isHeader(line: string, delimiter: string): boolean {
  const keys = line.split(delimiter).map(normalizeKey);
  return [NAME_KEYS, LAT_KEYS, LNG_KEYS].every((names) =>
    names.some((name) => keys.includes(name)),
  );
}

/** Finds the header below any title rows, and with it the delimiter. */
function findHeader(text: string): { lineNumber: number; delimiter: string } {
  for (const [index, line] of text.split('\n', MAX_HEADER_LINE).entries()) {
    const delimiter = DELIMITERS.find((candidate) => isHeader(line, candidate));
    if (delimiter) return { lineNumber: index + 1, delimiter };
  }
  throw new Error(
    `The file is not JSON and has no CSV header in its first ${MAX_HEADER_LINE} lines: expected the columns name, lat (latitude, Y) and lng (lon, longitude, X)`,
  );
}

/** A coordinate has no thousands, so a comma in it is always the decimal separator. */
function parseCoordinate(text: string | undefined): number | undefined {
  const decimal = text?.normalize('NFKC').replace(',', '.').replace('−', '-');
  return decimal && /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(decimal) ? Number(decimal) : undefined;
}

function toSourceRecord(header: string[], cells: string[], lineNumber: number): SourceRecord {
  const location = `line ${lineNumber}`;
  if (cells.slice(header.length).some((cell) => cell !== '')) {
    throw new Error(
      `${location} has ${cells.length} columns and the header has ${header.length}: quote the values that contain the delimiter`,
    );
  }
  const tags = buildTags(header.map((key, index) => [key, cells[index]]));
  const lat = parseCoordinate(findTag(tags, LAT_KEYS));
  const lng = parseCoordinate(findTag(tags, LNG_KEYS));
  return {
    location,
    tags,
    point: lat === undefined || lng === undefined ? undefined : { lat, lng },
  };
}

export function readCsvRecords(fileText: string): SourceRecord[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { lineNumber, delimiter } = findHeader(text);
  const lineNumbers: number[] = [];
  const [header = [], ...rows] = parse(text, {
    delimiter,
    from_line: lineNumber,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: (cells, { lines }) => {
      lineNumbers.push(lines);
      return cells;
    },
  });
  return rows.map((cells, index) => toSourceRecord(header, cells, lineNumbers[index + 1] ?? 0));
}

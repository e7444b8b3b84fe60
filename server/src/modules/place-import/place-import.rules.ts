import { z } from 'zod';
import { createTextSchema, pointSchema } from '../../http/schemas.js';
import type { Point } from '../../utils/geo.js';
import { PLACE_RULES, type PlaceType } from '../places/places.rules.js';
import { findOsmId, mapPlaceNames, mapPlaceType } from './place-tags.rules.js';
import type { SourceRecord } from './source-record.js';

export const SKIP_REASONS = {
  missingName: 'no name',
  invalidName: `name longer than ${PLACE_RULES.maxNameLength} characters or not valid text`,
  missingCoordinates: 'no readable coordinates',
  invalidCoordinates:
    'coordinates out of range (expected WGS 84 degrees, not projected metres or swapped latitude and longitude)',
  repeated: 'repeated in the file',
  alreadyImported: 'already imported',
  duplicate: `a place of the same name exists within ${PLACE_RULES.duplicateRadiusM} m`,
};

export interface SkippedRecord {
  location: string;
  reason: keyof typeof SKIP_REASONS;
}

export interface ImportCandidate extends Point {
  location: string;
  importKey: string;
  name: string;
  nameVi: string | null;
  type: PlaceType;
}

const nameSchema = createTextSchema(1, PLACE_RULES.maxNameLength);
const namesSchema = z.object({ name: nameSchema, nameVi: nameSchema.nullable() });

function validateRecord({ location, point, tags }: SourceRecord): ImportCandidate | SkippedRecord {
  const sourceNames = mapPlaceNames(tags);
  if (!sourceNames) return { location, reason: 'missingName' };
  const names = namesSchema.safeParse(sourceNames).data;
  if (!names) return { location, reason: 'invalidName' };
  // Spreadsheets and geocoders write 0, 0 for an unknown position.
  if (!point || (point.lat === 0 && point.lng === 0))
    return { location, reason: 'missingCoordinates' };
  if (!pointSchema.safeParse(point).success) return { location, reason: 'invalidCoordinates' };
  const importKey =
    findOsmId(tags) ?? `${names.name}@${point.lat.toFixed(5)},${point.lng.toFixed(5)}`;
  return { location, importKey, ...names, ...point, type: mapPlaceType(tags) };
}

/** Splits `records` into the valid ones, each once, and the skipped ones. */
export function validateRecords(records: SourceRecord[]): {
  candidates: ImportCandidate[];
  skipped: SkippedRecord[];
} {
  const candidateByKey = new Map<string, ImportCandidate>();
  const skipped: SkippedRecord[] = [];
  for (const result of records.map(validateRecord)) {
    if ('reason' in result) skipped.push(result);
    else if (candidateByKey.has(result.importKey))
      skipped.push({ location: result.location, reason: 'repeated' });
    else candidateByKey.set(result.importKey, result);
  }
  return { candidates: [...candidateByKey.values()], skipped };
}

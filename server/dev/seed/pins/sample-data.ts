import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { floodDepthSchema, pinCategorySchema } from '../../../src/modules/pins/pins.schemas.js';

/** Reads a CSV file of this directory. An empty cell is an absent value. */
function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(new URL(fileName, import.meta.url));
  const records = parse<Record<string, string>>(text, { columns: true });
  return records.map((record) => rowSchema.parse(omitBy(record, (cell) => cell === '')));
}

const topicSchema = z.enum([
  'floods',
  'food',
  'coffee',
  'running',
  'photo',
  'music',
  'language',
  'pets',
]);

/** A sample with a topic is tagged to a seeded community whose name matches. */
export const COMMUNITY_NAME_PATTERNS: Record<z.output<typeof topicSchema>, RegExp> = {
  floods: /ngập|flood|rider|commut|xe máy/i,
  food: /ăn |ẩm thực|food|eats/i,
  coffee: /cà phê|coffee/i,
  running: /chạy|run/i,
  photo: /ảnh|photo/i,
  music: /nhạc|music/i,
  language: /language|newcomer|new in|new to|expat/i,
  pets: /mèo|thú cưng|pets/i,
};

const numberSchema = z.coerce.number();
const pinTextSchema = z.object({
  category: pinCategorySchema,
  title: z.string(),
  body: z.string(),
});

export const LOCATIONS = readRows(
  'locations.csv',
  z.object({ key: z.string(), name: z.string(), lat: numberSchema, lng: numberSchema }),
);

export const LIVE_PIN_SAMPLES = readRows(
  'live-pins.csv',
  pinTextSchema.extend({
    location: z.string(),
    ageMinutes: numberSchema,
    confirmCount: numberSchema,
    goneVoteCount: numberSchema.default(0),
    floodDepth: floodDepthSchema.optional(),
    eventInDays: numberSchema.optional(),
    eventHour: numberSchema.default(0),
    login: z.enum(['commuter', 'creator']).optional(),
    topic: topicSchema.optional(),
  }),
);

/** Texts in which `{location}` stands for the name of a location. */
export const PAST_PIN_TEMPLATES = readRows('past-pins.csv', pinTextSchema);

/** The comments of one pin are listed newest first. */
export const COMMENT_SAMPLES = readRows(
  'comments.csv',
  z.object({ pinTitle: z.string(), body: z.string() }),
);

export type Location = (typeof LOCATIONS)[number];

export function getLocation(key: string): Location {
  const location = LOCATIONS.find((candidate) => candidate.key === key);
  if (!location) throw new Error(`locations.csv has no key=${key}`);
  return location;
}

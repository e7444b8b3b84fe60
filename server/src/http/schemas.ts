import { z } from 'zod';
import { LOCALES } from '../utils/locales.js';
import { CURSOR_SEPARATOR } from '../utils/pagination.js';
import { ERROR_STATUSES, type ErrorCode } from './api-error.js';

const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 30;
// The range of the Web Mercator projection.
const MAX_LATITUDE = 85.05;
// About 0.1 mm.
const MIN_COORDINATE_MAGNITUDE = 1e-9;

/** PostgreSQL raises an underflow error where a distance formula squares a value like 1e-200. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_COORDINATE_MAGNITUDE ? 0 : degrees;
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });

export const latSchema = z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE).overwrite(flushToZero);
export const lngSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });

export const devicePositionSchema = pointSchema
  .extend({ accuracyM: z.number().nonnegative() })
  .meta({ id: 'DevicePosition' });

/** A timestamp in a request. Responses use `z.date()`. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01')));

/** Reads a number from a path or query string. Unlike `z.coerce`, it refuses an empty string. */
export function createNumberParameter(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

/** Reads a list from a query string, as repeated keys (`a=1&a=2`) or with commas (`a=1,2`). */
export function createListParameter<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? value.split(',') : value),
    z.array(itemSchema).max(maxLength),
  );
}

export const pointQuerySchema = z.object({
  lat: createNumberParameter(latSchema),
  lng: createNumberParameter(lngSchema),
});

/** User text. The length counts code points after trimming and NFC normalization. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const hasValidLength = (text: string): boolean => {
    const { length } = Array.from(text);
    return length >= minLength && length <= maxLength;
  };
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'contains a NUL or a lone surrogate')
    .refine(hasValidLength, `length must be from ${minLength} to ${maxLength}`)
    .meta({ minLength, maxLength });
}

export const cursorSchema = z
  .string()
  .transform((cursor) => {
    const [createdAt = '', id = ''] = cursor.split(CURSOR_SEPARATOR);
    return { createdAt, id };
  })
  .pipe(z.object({ createdAt: timestampSchema, id: idSchema }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: createNumberParameter(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    fields: z.array(z.string()).optional(),
  })
  .meta({ id: 'Problem' });

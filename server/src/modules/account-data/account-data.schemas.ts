import { z } from 'zod';
import { EXPORT_SECTIONS } from './export-sections.js';

export const deletionQuerySchema = z.object({
  deleteContent: z
    .preprocess((value) => z.stringbool().safeParse(value).data ?? value, z.boolean())
    .default(false)
    .meta({ description: 'Also deletes the pins, comments, memories and Worlds.' }),
});

const sectionSchema = z
  .object({
    key: z.enum(EXPORT_SECTIONS.map((section) => section.key)).meta({ id: 'AccountDataKey' }),
    itemCount: z.int().meta({ description: 'Exceeds the length of items when they are cut off.' }),
    items: z.array(z.record(z.string(), z.unknown())),
  })
  .meta({ id: 'AccountDataSection' });

export const accountDataSchema = z
  .object({ exportedAt: z.date(), sections: z.array(sectionSchema) })
  .meta({ id: 'AccountData' });

export type AccountData = z.output<typeof accountDataSchema>;

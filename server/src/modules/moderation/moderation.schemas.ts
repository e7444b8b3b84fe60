import { z } from 'zod';
import { createPageSchema, idSchema } from '../../http/schemas.js';
import { pinCategorySchema } from '../pins/pins.schemas.js';
import { reportReasonSchema, targetKeySchema } from '../reports/reports.schemas.js';
import { authorSchema } from '../users/users.schemas.js';
import {
  MODERATION_ACTIONS,
  MODERATOR_ACTIONS,
  TARGET_TYPES_BY_ACTION,
} from './moderation.rules.js';

const reasonSummarySchema = z.object({
  reason: reportReasonSchema,
  reportCount: z.int(),
  reporterAccountAgesDays: z
    .array(z.int())
    .meta({ description: 'The ages of up to 20 accounts, newest account first.' }),
});

export const moderationItemSchema = targetKeySchema
  .extend({
    author: z
      .union([authorSchema, z.null()])
      .meta({ description: 'For a user target, that user.' }),
    isAuthorSuspended: z.boolean(),
    title: z.string().nullable(),
    text: z.string().nullable(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    parentId: z
      .uuid()
      .nullable()
      .meta({ description: 'The pin of a comment, or the place of a memory.' }),
    pinCategory: z.union([pinCategorySchema, z.null()]),
    isHidden: z.boolean(),
    isAutoHidden: z.boolean().meta({ description: 'Hidden by reports, pending review.' }),
    isFeatured: z.boolean(),
    createdAt: z.date(),
    editedAt: z.date().nullable(),
    reportCount: z.int().meta({ description: 'Open reports.' }),
    firstReportedAt: z.date().nullable(),
    reasons: z.array(reasonSummarySchema).meta({ description: 'Most frequent first.' }),
  })
  .meta({ id: 'ModerationItem' });

export const moderationQueueSchema = createPageSchema(moderationItemSchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'ModerationQueue' });

export const createActionSchema = targetKeySchema
  .extend({ id: idSchema, action: z.enum(MODERATOR_ACTIONS).meta({ id: 'ModeratorAction' }) })
  .refine(({ action, targetType }) => TARGET_TYPES_BY_ACTION[action].includes(targetType), {
    path: ['action'],
    error: 'action does not apply to targetType',
  });

export const historyEntrySchema = targetKeySchema
  .extend({
    id: z.uuid(),
    action: z.enum(MODERATION_ACTIONS),
    moderatorName: z
      .string()
      .nullable()
      .meta({ description: 'Null for `auto_hide` and a deleted account.' }),
    item: z
      .union([moderationItemSchema, z.null()])
      .meta({ description: 'The current state; null once deleted.' }),
    createdAt: z.date(),
  })
  .meta({ id: 'ModerationHistoryEntry' });

export type ReasonSummary = z.output<typeof reasonSummarySchema>;
export type ModerationItem = z.output<typeof moderationItemSchema>;
export type ModerationQueue = z.output<typeof moderationQueueSchema>;
export type CreateActionRequest = z.output<typeof createActionSchema>;
export type HistoryEntry = z.output<typeof historyEntrySchema>;

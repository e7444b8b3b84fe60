import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { REPORT_REASONS, TARGET_TYPES } from './reports.rules.js';

export const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

export const targetKeySchema = z.object({
  targetType: z.enum(TARGET_TYPES).meta({ id: 'ReportTargetType' }),
  targetId: idSchema,
});

export const createReportSchema = targetKeySchema.extend({
  id: idSchema,
  reason: reportReasonSchema,
});

export const reportSchema = createReportSchema
  .extend({
    reporterId: z.uuid().nullable(),
    state: z.enum(['open', 'resolved']),
    createdAt: z.date(),
  })
  .meta({ id: 'Report' });

export type CreateReportRequest = z.output<typeof createReportSchema>;

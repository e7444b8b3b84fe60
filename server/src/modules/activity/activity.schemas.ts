import { z } from 'zod';

const activityBucketSchema = z
  .object({
    dayOffset: z.int().meta({ description: 'Days from today, in the time zone of the city.' }),
    startsAt: z.date(),
    pinCount: z.int().meta({
      description: 'Up to today: pins created on that day. Later: pins whose eventAt is on it.',
    }),
  })
  .meta({ id: 'ActivityBucket' });

export const activityHistogramSchema = z
  .object({ buckets: z.array(activityBucketSchema) })
  .meta({ id: 'ActivityHistogram' });

export type ActivityHistogram = z.output<typeof activityHistogramSchema>;

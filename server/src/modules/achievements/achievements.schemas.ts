import { z } from 'zod';
import { ACHIEVEMENTS } from './achievements.rules.js';

export const achievementSchema = z
  .object({
    key: z.enum(ACHIEVEMENTS.map(({ key }) => key)).meta({ id: 'AchievementKey' }),
    progress: z.int(),
    target: z.int(),
    unlockedAt: z.date().nullable(),
  })
  .meta({ id: 'Achievement' });

export type Achievement = z.output<typeof achievementSchema>;

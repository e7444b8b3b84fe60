import { z } from 'zod';
import { pointSchema } from '../../http/schemas.js';

const heatmapCellSchema = pointSchema.extend({ weight: z.number() }).meta({
  id: 'HeatmapCell',
  description: 'The summed weight of a grid cell, at the weighted mean point of its activity.',
});

export const heatmapSchema = z
  .object({
    cells: z.array(heatmapCellSchema),
    maxWeight: z.number().meta({ description: 'The largest weight in `cells`, or 0.' }),
  })
  .meta({ id: 'Heatmap' });

export type HeatmapCell = z.output<typeof heatmapCellSchema>;
export type Heatmap = z.output<typeof heatmapSchema>;

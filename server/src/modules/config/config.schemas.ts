import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { pointSchema } from '../../http/schemas.js';
import { COMMUNITY_RULES } from '../communities/communities.rules.js';
import { EXPLORATION_RULES } from '../exploration/exploration.rules.js';
import { FOLLOW_RULES } from '../follows/follows.rules.js';
import { PHOTO_RULES } from '../photos/photos.rules.js';
import {
  BASE_SPAN_MS,
  HAZARD_CATEGORIES,
  PIN_RULES,
  SCHEDULED_CATEGORIES,
} from '../pins/pins.rules.js';
import { pinCategorySchema } from '../pins/pins.schemas.js';
import { PLACE_RULES } from '../places/places.rules.js';
import { RADAR_RULES } from '../radar/radar.rules.js';
import { TILE_RULES } from '../tiles/tiles.rules.js';
import { USER_RULES } from '../users/users.rules.js';
import { WORLD_RULES } from '../worlds/worlds.rules.js';
import { XP_BY_CAUSE } from '../xp/xp.rules.js';
import { CITIES } from './cities.rules.js';

const NUMERIC_RULES = {
  user: USER_RULES,
  photo: PHOTO_RULES,
  pin: PIN_RULES,
  pinBaseSpanMs: BASE_SPAN_MS,
  tile: TILE_RULES,
  place: PLACE_RULES,
  radar: RADAR_RULES,
  exploration: EXPLORATION_RULES,
  world: WORLD_RULES,
  follow: FOLLOW_RULES,
  community: COMMUNITY_RULES,
  xp: XP_BY_CAUSE,
};

/** The configuration without operator settings. The app ships it for its first launch. */
export const DEFAULT_CONFIG = {
  ...NUMERIC_RULES,
  hazardCategories: HAZARD_CATEGORIES,
  scheduledCategories: SCHEDULED_CATEGORIES,
  cities: CITIES,
  contactEmail: null,
};

const citySchema = pointSchema
  .extend({
    id: z.string(),
    name: z.string(),
    nameVi: z.string(),
    timeZone: z.string(),
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'City' });

export const configSchema = z
  .object({
    ...mapValues(NUMERIC_RULES, (rules: Record<string, number>) =>
      z.object(mapValues(rules, () => z.number())),
    ),
    hazardCategories: z.array(pinCategorySchema),
    scheduledCategories: z.array(pinCategorySchema),
    cities: z.array(citySchema),
    contactEmail: z.string().nullable(),
  })
  .meta({ id: 'AppConfig', example: DEFAULT_CONFIG });

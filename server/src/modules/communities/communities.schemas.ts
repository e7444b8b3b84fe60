import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { COMMUNITY_KINDS, COMMUNITY_RULES } from './communities.rules.js';

const communityKindSchema = z.enum(COMMUNITY_KINDS).meta({ id: 'CommunityKind' });

export const createCommunitySchema = z.object({
  id: idSchema,
  name: createTextSchema(COMMUNITY_RULES.minNameLength, COMMUNITY_RULES.maxNameLength),
  kind: communityKindSchema,
  description: createTextSchema(0, COMMUNITY_RULES.maxDescriptionLength).default(''),
});

export const communityQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(COMMUNITY_RULES.maxListLength),
  kind: communityKindSchema.optional(),
  query: createTextSchema(0, COMMUNITY_RULES.maxNameLength).optional(),
  scope: z.enum(['all', 'mine']).default('all'),
});

export const communitySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: communityKindSchema,
    description: z.string(),
    memberCount: z.int(),
    pinCount: z.int().meta({ description: 'Live pins tagged to the community.' }),
    status: z.enum(['visible', 'hidden']),
    isMember: z.boolean(),
    isMine: z.boolean().meta({ description: 'The caller created it.' }),
    createdAt: z.date(),
  })
  .meta({ id: 'Community' });

export type CreateCommunityRequest = z.output<typeof createCommunitySchema>;
export type CommunityQuery = z.output<typeof communityQuerySchema>;
export type Community = z.output<typeof communitySchema>;

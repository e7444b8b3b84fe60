import { z } from 'zod';
import { createTextSchema, cursorSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { CURSOR_SEPARATOR } from '../../utils/pagination.js';
import { COMMUNITY_KINDS, COMMUNITY_RULES } from './communities.rules.js';

const communityKindSchema = z.enum(COMMUNITY_KINDS).meta({ id: 'CommunityKind' });

export const createCommunitySchema = z.object({
  id: idSchema,
  name: createTextSchema(COMMUNITY_RULES.minNameLength, COMMUNITY_RULES.maxNameLength),
  kind: communityKindSchema,
  description: createTextSchema(0, COMMUNITY_RULES.maxDescriptionLength).default(''),
});

/** The usual cursor, after the member count that the page's last community had. */
const communityCursorSchema = z
  .string()
  .transform((cursor) => {
    const [memberCount = '', ...position] = cursor.split(CURSOR_SEPARATOR);
    return { memberCount, position: position.join(CURSOR_SEPARATOR) };
  })
  .pipe(
    z.object({
      memberCount: z
        .string()
        .regex(/^\d{1,9}$/)
        .transform(Number),
      position: cursorSchema,
    }),
  );

export const communityQuerySchema = pageQuerySchema.extend({
  cursor: communityCursorSchema.optional(),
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
export type CommunityCursor = z.output<typeof communityCursorSchema>;
export type CommunityQuery = z.output<typeof communityQuerySchema>;
export type Community = z.output<typeof communitySchema>;

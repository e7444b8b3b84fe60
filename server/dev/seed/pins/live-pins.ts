import { subMinutes } from 'date-fns';
import { createSeedId } from '../seed-id.js';
import type { SeedUsers } from '../users.seed.js';
import { COMMUNITY_NAME_PATTERNS, getLocation, LIVE_PIN_SAMPLES } from './sample-data.js';
import { calculateCityTime, pickItem, type PinFields } from './seed-pin.js';

export interface CommunityMember {
  communityId: string;
  communityName: string;
  userId: string;
}

export function buildLivePins(
  users: SeedUsers,
  members: CommunityMember[],
  now: Date,
): PinFields[] {
  return LIVE_PIN_SAMPLES.map((sample) => {
    const { category, title, body, confirmCount, goneVoteCount, floodDepth, eventInDays } = sample;
    const { lat, lng } = getLocation(sample.location);
    const candidates = sample.login ? [users[sample.login]] : users.neighbors;
    // Only a member tags a community, so a tagged pin takes its author from the members.
    const topicMembers = members.filter(
      ({ communityName, userId }) =>
        sample.topic &&
        COMMUNITY_NAME_PATTERNS[sample.topic].test(communityName) &&
        candidates.some((user) => user.id === userId),
    );
    const member = topicMembers.length > 0 ? pickItem(topicMembers, title) : undefined;
    return {
      id: createSeedId(`pin:${title}`),
      authorId: member?.userId ?? pickItem(candidates, title).id,
      communityId: member?.communityId,
      category,
      title,
      body,
      lat,
      lng,
      confirmCount,
      goneVoteCount,
      floodDepth,
      createdAt: subMinutes(now, sample.ageMinutes),
      eventAt: eventInDays ? calculateCityTime(now, eventInDays, sample.eventHour * 60) : null,
    };
  });
}

import { subMinutes } from 'date-fns';
import { createSeedId } from '../seed-id.js';
import type { SeedUsers } from '../users.seed.js';
import { getLocation, LIVE_PIN_SAMPLES } from './sample-data.js';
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
    // Only a member tags a community, so a tagged pin takes its author from the members.
    const communityMembers = members.filter(
      ({ communityName }) => communityName === sample.community,
    );
    const candidates = sample.login ? [users[sample.login]] : users.neighbors;
    const memberCandidates = candidates.filter((user) =>
      communityMembers.some(({ userId }) => userId === user.id),
    );
    const isTagged = memberCandidates.length > 0;
    return {
      id: createSeedId(`pin:${title}`),
      authorId: pickItem(isTagged ? memberCandidates : candidates, title).id,
      communityId: isTagged ? communityMembers[0]?.communityId : null,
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

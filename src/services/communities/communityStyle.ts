import type { HueName } from '../../constants/theme';
import type { IconName } from '../../models/icon';
import { selectVariant, type Variants } from '../../utils/variants';
import type { CommunityKind } from '../api/generated';

const COMMUNITY_HUES: Variants<HueName> = [
  'indigo',
  'teal',
  'pink',
  'orange',
  'purple',
  'cyan',
  'green',
];
const INITIAL_COUNT = 2;

export const COMMUNITY_ICONS: Record<CommunityKind, IconName> = {
  interest: 'heart-multiple',
  neighborhood: 'home-group',
};

export const COMMUNITY_KINDS = Object.keys(COMMUNITY_ICONS) as CommunityKind[];

/** The same colour for a community on every phone. */
export function getCommunityHue(communityId: string): HueName {
  return selectVariant(COMMUNITY_HUES, communityId);
}

export function getInitials(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  const initials = words.slice(0, INITIAL_COUNT).map(([initial]) => initial);
  return initials.join('').toUpperCase();
}

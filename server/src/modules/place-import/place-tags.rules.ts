import type { PlaceType } from '../places/places.rules.js';
import { findTag, normalizeKey } from './source-record.js';

export const NAME_KEYS = ['name', 'placename', 'title', 'ten', 'tendiadiem'];
const ENGLISH_NAME_KEYS = ['nameen', 'englishname', 'tentienganh'];
const VIETNAMESE_NAME_KEYS = ['namevi', 'vietnamesename', 'tentiengviet'];
const TYPE_KEYS = [
  'type',
  'placetype',
  'category',
  'loai',
  'amenity',
  'leisure',
  'shop',
  'building',
  'landuse',
];

const TAG_VALUES_BY_TYPE: [PlaceType, string[]][] = [
  ['temple', ['temple', 'placeofworship', 'pagoda', 'shrine', 'monastery', 'chua', 'den']],
  ['market', ['market', 'marketplace', 'cho']],
  ['cafe', ['cafe', 'coffee', 'coffeeshop', 'caphe']],
  ['park', ['park', 'garden', 'naturereserve', 'recreationground', 'congvien']],
  ['other', ['other']],
];

// The app draws a temple as a pagoda, which would be wrong for a church or a mosque.
const NON_TEMPLE_RELIGIONS = ['christian', 'muslim', 'jewish'];

export function mapPlaceType(tags: Map<string, string>): PlaceType {
  const [type = 'other'] = TYPE_KEYS.flatMap((key) => {
    const value = normalizeKey(tags.get(key) ?? '');
    return TAG_VALUES_BY_TYPE.filter(([, values]) => values.includes(value)).map(([type]) => type);
  });
  const isOtherReligion = NON_TEMPLE_RELIGIONS.includes(tags.get('religion') ?? '');
  return type === 'temple' && isOtherReligion ? 'other' : type;
}

/** The `name` tag is the local name: it becomes `nameVi` where there is an English one. */
export function mapPlaceNames(
  tags: Map<string, string>,
): { name: string; nameVi: string | null } | undefined {
  const localName = findTag(tags, [...NAME_KEYS, ...VIETNAMESE_NAME_KEYS, ...ENGLISH_NAME_KEYS]);
  if (!localName) return undefined;
  const name = findTag(tags, ENGLISH_NAME_KEYS) ?? localName;
  const nameVi = findTag(tags, VIETNAMESE_NAME_KEYS) ?? localName;
  return { name, nameVi: nameVi === name ? null : nameVi };
}

/** Returns an id such as `node/42`. Other ids are ignored, because they repeat between files. */
export function findOsmId(tags: Map<string, string>): string | undefined {
  const wayId = tags.get('osmwayid');
  const id = wayId ? `way/${wayId}` : findTag(tags, ['osmid', 'id']);
  return id?.match(/^(node|way|relation)\/\d{1,19}$/)?.[0];
}

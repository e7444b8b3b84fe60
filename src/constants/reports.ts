import type { IconName } from '../models/icon';
import type { ReportReason, ReportTargetType } from '../services/api/generated';
import type { HueName } from './theme';

interface Style {
  icon: IconName;
  hue: HueName;
}

/** In the order of the Report screen. */
export const REASON_STYLES: Record<ReportReason, Style> = {
  false_information: { icon: 'close-octagon', hue: 'orange' },
  spam: { icon: 'bullhorn', hue: 'amber' },
  harassment: { icon: 'emoticon-angry', hue: 'pink' },
  private_information: { icon: 'lock', hue: 'indigo' },
  unsafe: { icon: 'alert', hue: 'red' },
  other: { icon: 'dots-horizontal', hue: 'gray' },
};

export const REPORT_REASONS = Object.keys(REASON_STYLES) as ReportReason[];

export const TARGET_STYLES: Record<ReportTargetType, Style> = {
  pin: { icon: 'map-marker', hue: 'blue' },
  comment: { icon: 'comment-text', hue: 'teal' },
  memory: { icon: 'image', hue: 'amber' },
  place: { icon: 'storefront', hue: 'brown' },
  community: { icon: 'account-group', hue: 'indigo' },
  world: { icon: 'flag-variant', hue: 'purple' },
  user: { icon: 'account', hue: 'pink' },
};

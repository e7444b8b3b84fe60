import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useDurationText } from '../../hooks/worlds/useWorldText';
import type { World } from '../../services/api/generated';
import { Tag } from '../common/Tag';

export function LengthTags({ world }: { world: World }): ReactElement {
  const { formatDistance } = useFormatter();
  return (
    <>
      <Tag icon="walk" label={formatDistance(world.routeLengthM)} />
      <Tag icon="clock-outline" label={useDurationText(world)} />
    </>
  );
}

/** Omitted after completion, when the player can earn no more of them. */
export function RewardsTag({ world }: { world: World }): ReactElement | null {
  const { t } = useTranslation();
  if (world.rewardsLeft === 0 || world.progress?.completedAt) return null;
  return (
    <Tag
      icon="gift-outline"
      hue="amber"
      label={t('worlds.rewardsLeft', { count: world.rewardsLeft })}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useDurationText } from '../../hooks/worlds/useWorldText';
import type { World } from '../../services/api/generated';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

export function WorldTags({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  return (
    <Row isWrapping>
      <Tag icon="walk" label={formatDistance(world.routeLengthM)} />
      <Tag icon="clock-outline" label={useDurationText(world)} />
      {world.rewardsLeft > 0 && (
        <Tag
          icon="gift-outline"
          hue="amber"
          label={t('worlds.rewardsLeft', { count: world.rewardsLeft })}
        />
      )}
    </Row>
  );
}

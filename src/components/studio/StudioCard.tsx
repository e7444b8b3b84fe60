import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WORLD_STATUS_STYLES } from '../../constants/studio';
import { SPACING } from '../../constants/theme';
import type { StudioItem } from '../../services/studio/studioItems';
import { joinDetails } from '../../utils/text';
import { Card, Column, Row } from '../common/Layout';
import { SkeletonBlock } from '../common/Skeleton';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WorldCover } from '../worlds/WorldCover';

const COVER_HEIGHT = 132;

export function StudioCard({
  item,
  onPress,
}: {
  item: StudioItem;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { status, checkpointCount, playerCount, rewardsLeft } = item;
  return (
    <Touchable onPress={onPress}>
      <Card isFlush>
        <WorldCover world={item} style={styles.cover} />
        <Column gap="sm" style={styles.body}>
          <Column>
            <Text variant="title" numberOfLines={2}>
              {item.title.trim() || t('studio.untitledWorld')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(
                t('worlds.checkpointCount', { count: checkpointCount }),
                rewardsLeft > 0 && t('worlds.rewardsLeft', { count: rewardsLeft }),
              )}
            </Text>
          </Column>
          <Row isWrapping>
            <Tag {...WORLD_STATUS_STYLES[status]} label={t(`studio.statuses.${status}`)} />
            {(status !== 'draft' || playerCount > 0) && (
              <Tag
                icon="account-multiple"
                label={t('studio.playerCount', { count: playerCount })}
              />
            )}
            {item.isDirty && <Tag icon="cellphone" hue="amber" label={t('studio.localChanges')} />}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

export function StudioCardSkeleton(): ReactElement {
  return (
    <Card isFlush>
      <SkeletonBlock height={COVER_HEIGHT} radius={0} />
      <Column gap="md" style={styles.body}>
        <SkeletonBlock width="70%" height={20} />
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width={88} height={24} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  body: { padding: SPACING.lg, paddingTop: SPACING.md },
});

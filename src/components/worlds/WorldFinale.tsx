import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import type { WorldDetail } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { Card, Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { StatRow } from '../common/StatRow';
import { Text } from '../common/Text';
import { BadgeArtwork } from '../wallet/BadgeArtwork';
import { ShareWorldButton } from './ShareWorldButton';
import { StoryText } from './StoryText';
import { WorldCover } from './WorldCover';

const BADGE_SIZE = 116;

export function WorldFinale({
  world,
  isPreview,
}: {
  world: WorldDetail;
  isPreview: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { xp } = useConfig();
  const { formatDistance, formatNumber } = useFormatter();
  const totalXp = world.checkpointCount * xp.checkpoint + xp.world;
  return (
    <Screen
      header="floating"
      title={world.title}
      trailing={!isPreview && <ShareWorldButton world={world} />}
      hero={<WorldCover world={world} style={styles.cover} />}
      footer={
        isPreview ? (
          // Pops this screen and the preview's overview under it.
          <Button
            label={t('worlds.preview.close')}
            onPress={() => navigation.dispatch(StackActions.pop(2))}
          />
        ) : (
          <Button
            icon="wallet-outline"
            label={t('worlds.finale.openWallet')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Wallet' }))}
          />
        )
      }
    >
      <Column align="center" gap="xs">
        <View style={styles.badge}>
          <BadgeArtwork worldId={world.id} size={BADGE_SIZE} />
        </View>
        <Text variant="captionStrong" color="success" isCentered>
          {joinDetails(isPreview && t('worlds.preview.title'), t('worlds.finale.title'))}
        </Text>
        <Text role="heading" variant="title" isCentered>
          {world.title}
        </Text>
      </Column>
      <StatRow
        stats={[
          { value: formatNumber(world.checkpointCount), label: t('worlds.finale.checkpoints') },
          { value: formatDistance(world.routeLengthM), label: t('worlds.finale.route') },
          { value: `+${formatNumber(totalXp)}`, label: t('worlds.finale.xp') },
        ]}
      />
      <Card>
        <StoryText text={world.epilogue || t('worlds.finale.defaultEpilogue')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.55 },
  badge: { marginTop: -BADGE_SIZE / 2 },
});

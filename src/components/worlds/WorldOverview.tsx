import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePlayWorld } from '../../hooks/worlds/usePlayWorld';
import type { Checkpoint, WorldDetail } from '../../services/api/generated';
import { findNextCheckpoint } from '../../services/worlds/progress';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { Screen } from '../common/Screen';
import { CheckpointList } from './CheckpointList';
import { HazardWarning } from './HazardWarning';
import { RouteMap } from './RouteMap';
import { ShareWorldButton } from './ShareWorldButton';
import { WorldActions } from './WorldActions';
import { WorldHeading } from './WorldHeading';
import { WorldIntro } from './WorldIntro';

const MAP_HEIGHT_RATIO = 0.38;

interface WorldOverviewProps {
  world: WorldDetail;
  isPreview: boolean;
  onRefresh: () => Promise<unknown>;
}

function AvailabilityNotice({
  world,
  isPreview,
}: Omit<WorldOverviewProps, 'onRefresh'>): ReactElement | null {
  const { t } = useTranslation();
  if (isPreview)
    return (
      <Notice
        icon="eye-outline"
        title={t('worlds.preview.title')}
        message={t('worlds.preview.message')}
      />
    );
  if (world.status === 'hidden')
    return (
      <Notice
        tone="danger"
        icon="eye-off-outline"
        title={t('worlds.hiddenTitle')}
        message={t('worlds.hiddenMessage')}
      />
    );
  if (world.status === 'draft')
    return (
      <Notice
        icon="pencil-outline"
        title={t('worlds.unpublishedTitle')}
        message={t('worlds.unpublishedMessage')}
      />
    );
  return null;
}

export function WorldOverview({ world, isPreview, onRefresh }: WorldOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const topInset = useSafeAreaInsets().top + SIZES.roundControl / 2;
  const params = { worldId: world.id, isPreview };
  const { playWorld, isStarting } = usePlayWorld(params);
  const nextCheckpoint = findNextCheckpoint(world);
  const isOffline = useIsOffline();
  const isPublic = !isPreview && world.status === 'published';
  const isPlayable = isPreview
    ? world.checkpoints.length > 0
    : isPublic || (world.status === 'draft' && world.progress !== null);
  const needsConnection = isOffline && !isPreview && world.progress === null;
  const canPlay = isPlayable && !needsConnection;

  function getPlayLabel(): string {
    if (!isPlayable) return t(isPreview ? 'worlds.preview.empty' : 'worlds.unavailable');
    if (needsConnection) return t('worlds.startOffline');
    if (!nextCheckpoint) return t('worlds.readEnding');
    if (!world.progress) return t(isPreview ? 'worlds.preview.start' : 'worlds.start');
    return t('worlds.continue', { order: nextCheckpoint.order, total: world.checkpointCount });
  }

  function openCheckpoint({ id, state }: Checkpoint): void {
    if (state === 'next') playWorld(world);
    else navigation.navigate('Checkpoint', { ...params, checkpointId: id });
  }

  return (
    <Screen
      header="floating"
      title={world.title}
      trailing={isPublic && <ShareWorldButton world={world} />}
      hero={
        <RouteMap points={world.checkpoints} topInset={topInset} style={{ height: mapHeight }} />
      }
      footer={
        <Button
          label={getPlayLabel()}
          isDisabled={!canPlay}
          isLoading={isStarting}
          onPress={() => playWorld(world)}
        />
      }
      onRefresh={onRefresh}
    >
      <WorldHeading world={world} />
      {!isPreview && <OfflineNotice message={t('worlds.offlineMessage')} />}
      <AvailabilityNotice world={world} isPreview={isPreview} />
      {nextCheckpoint && isPlayable && !isPreview && <HazardWarning checkpoint={nextCheckpoint} />}
      {/* The intro comes first until the World is started, and then the checkpoints do. */}
      {!world.progress && <WorldIntro world={world} />}
      {world.checkpoints.length > 0 && (
        <CheckpointList
          checkpoints={world.checkpoints}
          isPlayable={canPlay}
          onPress={openCheckpoint}
        />
      )}
      {world.progress && <WorldIntro world={world} />}
      {!isPreview && <WorldActions world={world} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII, SIZES } from '../../constants/theme';
import { useBlockedUserIds } from '../../hooks/moderation/useBlockedUserIds';
import { useConfirmPin } from '../../hooks/pins/useConfirmPin';
import { usePin } from '../../hooks/pins/usePin';
import type { Point } from '../../models/geo';
import { isNotFound } from '../../services/api/errors';
import type { CameraTarget } from '../../services/map/MapRenderer';
import { EmptyState } from '../common/EmptyState';
import { Card, Column, Row } from '../common/Layout';
import { QueryView } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { MapSheet, MESSAGE_SHEET_HEIGHT } from '../map/MapSheet';
import { BlockedAuthorState } from '../moderation/BlockedAuthorState';
import { PinDetail } from './PinDetail';
import { PinTags } from './PinTags';

const SHEET_HEIGHT = 540;
const PIN_ZOOM = 16;

export function buildPinCamera({ lat, lng }: Point): CameraTarget {
  return { center: { lat, lng }, zoom: PIN_ZOOM };
}

function PinDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={24} radius={RADII.small} />
      <SkeletonBlock width="50%" height={14} />
      <Card>
        <Row justify="space-between">
          <SkeletonBlock width="28%" height={32} radius={RADII.small} />
          <SkeletonBlock width="28%" height={32} radius={RADII.small} />
          <SkeletonBlock width="28%" height={32} radius={RADII.small} />
        </Row>
      </Card>
      <Card gap="md">
        <Row gap="md">
          <SkeletonBlock width={48} height={48} radius={RADII.small} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="85%" height={10} />
          </Column>
        </Row>
        <SkeletonBlock height={14} />
        <SkeletonBlock width="70%" height={14} />
      </Card>
      <SkeletonBlock height={SIZES.button} />
      <SkeletonBlock height={58} />
    </Skeleton>
  );
}

function RemovedPinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapSheet height={MESSAGE_SHEET_HEIGHT} onClose={onClose}>
      <EmptyState
        isCompact
        icon="map-marker-off"
        hue="gray"
        title={t('pins.removedTitle')}
        message={t('pins.removedMessage')}
        action={{ label: t('common.back'), onPress: onClose }}
      />
    </MapSheet>
  );
}

interface PinDetailSheetProps {
  pinId: string;
  /** For a pin that is opened from Time Machine. */
  isReadOnly?: boolean;
  onClose: () => void;
}

export function PinDetailSheet({
  pinId,
  isReadOnly = false,
  onClose,
}: PinDetailSheetProps): ReactElement {
  const query = usePin(pinId);
  const blockedUserIds = useBlockedUserIds();
  // Held here, because a sign-in reloads the pin and mounts `PinDetail` again.
  const confirmation = useConfirmPin();
  if (isNotFound(query.error)) return <RemovedPinSheet onClose={onClose} />;
  const authorId = query.data?.authorId;
  const isAuthorBlocked = !!authorId && blockedUserIds.has(authorId);
  return (
    <MapSheet
      header={query.data && <PinTags pin={query.data} />}
      height={query.isLoadingError || isAuthorBlocked ? MESSAGE_SHEET_HEIGHT : SHEET_HEIGHT}
      camera={query.data && buildPinCamera(query.data)}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<PinDetailSkeleton />} isCompact>
        {(pin) =>
          isAuthorBlocked ? (
            <BlockedAuthorState />
          ) : (
            <PinDetail
              pin={pin}
              confirmation={confirmation}
              isReadOnly={isReadOnly}
              onDeleted={onClose}
            />
          )
        }
      </QueryView>
    </MapSheet>
  );
}

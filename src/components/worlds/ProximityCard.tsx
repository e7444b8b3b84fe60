import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, type HueName } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePosition } from '../../hooks/location/usePosition';
import type { ProximityStatus } from '../../hooks/worlds/useProximity';
import { useDirectionsText } from '../../hooks/worlds/useWorldText';
import type { IconName } from '../../models/icon';
import type { Checkpoint } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { CheckpointMap } from './CheckpointMap';

type CardStatus = ProximityStatus | 'preview' | 'unlocked';

const STATUS_STYLES: Record<CardStatus, { icon: IconName; hue: HueName }> = {
  arrived: { icon: 'map-marker-check', hue: 'green' },
  unlocked: { icon: 'check-circle', hue: 'green' },
  preview: { icon: 'eye-outline', hue: 'blue' },
  tooFar: { icon: 'walk', hue: 'blue' },
  locating: { icon: 'crosshairs-question', hue: 'amber' },
  inaccurate: { icon: 'satellite-variant', hue: 'amber' },
  noAccess: { icon: 'crosshairs-off', hue: 'red' },
};

/** Where the player stands relative to the checkpoint, and what to do about it. */
export function ProximityCard({
  checkpoint,
  status,
}: {
  checkpoint: Checkpoint;
  status: CardStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const position = usePosition();
  const directions = useDirectionsText(checkpoint);
  const { icon, hue } = STATUS_STYLES[status];
  const isReached = status === 'arrived' || status === 'unlocked' || status === 'preview';
  const needsAdvice = status === 'locating' || status === 'inaccurate' || status === 'noAccess';
  const accuracy =
    position && t('worlds.gpsAccuracy', { accuracyM: Math.round(position.accuracyM) });
  const details = joinDetails(
    !isReached && accuracy,
    needsAdvice && t(`worlds.proximityAdvice.${status}`),
  );
  return (
    <Card isFlush>
      <CheckpointMap checkpoint={checkpoint} isReached={isReached} />
      <Row style={styles.status}>
        <Icon name={icon} hue={hue} />
        <Column isFlexible>
          <Text
            variant="captionStrong"
            hue={hue}
            aria-live={status === 'tooFar' ? 'off' : 'polite'}
            style={styles.title}
          >
            {status === 'tooFar' ? directions : t(`worlds.proximity.${status}`)}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          )}
        </Column>
        {status === 'arrived' && (
          <Text variant="caption" color="textSecondary">
            {accuracy}
          </Text>
        )}
        {status === 'tooFar' && (
          <IconButton
            icon="directions"
            color="accent"
            label={t('worlds.openDirections')}
            onPress={() => void system.openDirections({ lat: checkpoint.lat, lng: checkpoint.lng })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  title: { fontSize: 14, lineHeight: 20 },
});

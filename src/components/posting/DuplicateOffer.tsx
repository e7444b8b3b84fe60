import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useConfirmPin } from '../../hooks/pins/useConfirmPin';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Point } from '../../models/geo';
import { calculateFreshness, isScheduled } from '../../models/pin';
import type { FloodDepth, Pin, PinCategory } from '../../services/api/generated';
import { listDuplicatePinsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { PinMarker } from '../pins/PinMarker';

interface DuplicateCardProps {
  pin: Pin;
  /** Sent with the confirmation. */
  floodDepth: FloodDepth | null;
  onConfirmed: (pin: Pin) => void;
}

function isReportedByUser({ isMine, hasConfirmed }: Pin): boolean {
  return isMine || hasConfirmed;
}

function DuplicateCard({ pin, floodDepth, onConfirmed }: DuplicateCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confirmRadiusM } = useConfig().pin;
  const { formatAge, formatDistance } = useFormatter();
  const now = useNow();
  const distanceM = useDistanceM(pin);
  const confirmation = useConfirmPin();
  const isReported = isReportedByUser(pin);
  const isInRange = distanceM !== null && distanceM <= confirmRadiusM;
  const canConfirm = !isReported && isInRange && !isScheduled(pin, now);
  return (
    <Card gap="sm" style={{ padding: SPACING.md, borderWidth: 1.5, borderColor: colors.accent }}>
      <Row gap="md">
        <PinMarker category={pin.category} freshness={calculateFreshness(pin, now)} />
        <Column isFlexible>
          <Text role="heading" variant="captionStrong" color="accent">
            {t(isReported ? 'posting.duplicateOwn' : 'posting.duplicateTitle')}
          </Text>
          <Text variant="headline" numberOfLines={2}>
            {pin.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatAge(pin.createdAt, now),
              distanceM !== null && formatDistance(distanceM),
            )}
          </Text>
        </Column>
      </Row>
      {canConfirm && (
        <Button
          label={t('posting.confirmDuplicate')}
          icon="eye-check-outline"
          variant="secondary"
          isCompact
          isLoading={confirmation.isPending}
          onPress={() =>
            confirmation.mutate(
              { pinId: pin.id, floodDepth: floodDepth ?? undefined },
              { onSuccess: onConfirmed },
            )
          }
        />
      )}
    </Card>
  );
}

interface DuplicateOfferProps extends Omit<DuplicateCardProps, 'pin'> {
  category: PinCategory;
  point: Point;
}

/** Offers the newest nearby pin of the same category for confirmation. Posting stays possible. */
export function DuplicateOffer({
  category,
  point,
  ...cardProps
}: DuplicateOfferProps): ReactElement | null {
  const { client } = useRuntime();
  const { data } = useQuery({
    ...listDuplicatePinsOptions({ client, query: { ...point, category } }),
    gcTime: 0,
  });
  const isHazard = useConfig().hazardCategories.includes(category);
  // A pin that the user has already posted or confirmed is shown only for a hazard.
  const pin = data?.items.find((candidate) => isHazard || !isReportedByUser(candidate));
  return pin ? <DuplicateCard {...cardProps} pin={pin} /> : null;
}

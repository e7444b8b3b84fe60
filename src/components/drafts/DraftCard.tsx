import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, type HueName } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useRefusalMessage } from '../../hooks/drafts/useRefusalMessage';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { IconName } from '../../models/icon';
import { getDraftStatus, type DraftStatus, type PinDraft } from '../../services/drafts/pinDraft';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { joinDetails } from '../../utils/text';
import { Card, Column, Row, Separator } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Photo } from '../photos/Photo';
import { PinMarker } from '../pins/PinMarker';
import { DraftButtons } from './DraftButtons';

const STATUS_STYLES: Record<DraftStatus | 'sending', { hue: HueName; icon: IconName }> = {
  pending: { hue: 'amber', icon: 'clock-outline' },
  sending: { hue: 'blue', icon: 'cloud-upload-outline' },
  stale: { hue: 'purple', icon: 'history' },
  refused: { hue: 'red', icon: 'alert-circle-outline' },
};

export function DraftCard({ draft }: { draft: PinDraft }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useRuntime().services;
  const { formatAge, formatDateTime } = useFormatter();
  const getRefusalMessage = useRefusalMessage();
  const now = useNow();
  const status = getDraftStatus(draft, useConfig(), now);
  const isSending = useAppStore(draftActivityStore, ({ sendingDraftIds }) =>
    sendingDraftIds.includes(draft.id),
  );
  const uploadProgress = useAppStore(
    draftActivityStore,
    (state) => state.uploadProgress[draft.id] ?? null,
  );
  const displayedStatus = isSending ? 'sending' : status;
  const { category, title, body, eventAt, floodDepth, photo, savedAt, refusal } = draft;
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <PinMarker category={category} size={SIZES.touchTarget} />
        <Column isFlexible>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              floodDepth ? t(`hazards.depths.${floodDepth}.title`) : t(`categories.${category}`),
              eventAt ? formatDateTime(eventAt, now) : formatAge(savedAt, now),
            )}
          </Text>
        </Column>
      </Row>
      {(photo !== null || body !== '') && (
        <Row gap="md">
          {photo && <Photo uri={photos.getUri(photo)} style={styles.photo} />}
          <Text numberOfLines={3}>{body}</Text>
        </Row>
      )}
      <Separator />
      <Column gap="xs" align="flex-start">
        <Tag {...STATUS_STYLES[displayedStatus]} label={t(`drafts.statuses.${displayedStatus}`)} />
        <Text variant="caption" color="textSecondary">
          {refusal
            ? getRefusalMessage(refusal)
            : t(status === 'stale' ? 'drafts.staleHint' : 'drafts.pendingHint')}
        </Text>
      </Column>
      {uploadProgress !== null && (
        <ProgressBar label={t('photos.uploading')} progress={uploadProgress} />
      )}
      <DraftButtons draft={draft} status={status} isDisabled={isSending} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.small },
});

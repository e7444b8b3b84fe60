import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Pin } from '../../services/api/generated';
import { calculateDefaultExpiry } from '../../services/posting/eventTime';
import type { PinFormValues } from '../../services/posting/pinForm';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

interface ExpiryNoteProps extends Pick<PinFormValues, 'category' | 'eventAt'> {
  /** The posted pin that the form edits. */
  pin?: Pin;
}

export function ExpiryNote({ category, eventAt, pin }: ExpiryNoteProps): ReactElement {
  const { t } = useTranslation();
  const config = useConfig();
  const { formatDuration, formatDateTime } = useFormatter();
  const now = useNow();

  function describeExpiry(): string {
    if (!category) return t('posting.chooseCategory');
    const createdAt = pin ? Date.parse(pin.createdAt) : now;
    const expiresAt = pin?.confirmCount
      ? Date.parse(pin.expiresAt)
      : calculateDefaultExpiry({ category, eventAt, createdAt }, config);
    return pin || eventAt
      ? t('posting.staysUntil', { time: formatDateTime(expiresAt) })
      : t('posting.staysFor', { duration: formatDuration(expiresAt - now) });
  }

  return (
    <Row gap="xs" justify="center">
      <Icon name={category ? 'timer-sand-empty' : 'gesture-tap'} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {describeExpiry()}
      </Text>
    </Row>
  );
}

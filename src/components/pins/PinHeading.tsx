import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Pin } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

export function PinHeading({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  const { author } = pin;
  // The server withholds the author's name once a pin has expired.
  const withheldName = t(pin.isMine ? 'pins.you' : 'pins.anonymousAuthor');
  return (
    <Column>
      <Text role="heading" variant="title">
        {pin.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          author ? (author.displayName ?? withheldName) : t('common.formerExplorer'),
          author && t('common.level', { level: author.level }),
          formatAge(pin.createdAt, now),
          pin.editedAt !== null && t('pins.edited'),
        )}
      </Text>
    </Column>
  );
}

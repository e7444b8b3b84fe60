import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategorySummary } from '../../hooks/follows/useCategorySummary';
import { useFormatter } from '../../hooks/useFormatter';
import type { Follow } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Text } from '../common/Text';

export function AreaCaption({ follow }: { follow: Follow }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const categorySummary = useCategorySummary(follow.categories);
  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails(
        t('follows.within', { distance: formatDistance(follow.radiusM) }),
        categorySummary,
        !follow.notify && t('follows.muted'),
      )}
    </Text>
  );
}

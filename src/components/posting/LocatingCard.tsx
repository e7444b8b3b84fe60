import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from '../common/Layout';
import { ListRow } from '../common/ListRow';

/** Replaces `LocationCard` until the first fix. */
export function LocatingCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card isFlush>
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
        title={t('posting.locating')}
      />
    </Card>
  );
}

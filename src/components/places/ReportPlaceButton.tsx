import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInGate } from '../../hooks/useSignInGate';
import { IconButton } from '../common/IconButton';

export function ReportPlaceButton({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();

  function reportPlace(): void {
    requireSignIn(() => navigation.navigate('Report', { targetType: 'place', targetId: placeId }));
  }

  return (
    <IconButton
      variant="glass"
      icon="flag-outline"
      label={t('common.report')}
      onPress={reportPlace}
    />
  );
}

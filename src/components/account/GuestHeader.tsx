import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInGate } from '../../hooks/useSignInGate';
import { Button } from '../common/Button';
import { PageHeading } from '../onboarding/PageHeading';
import { ProfileCard } from './ProfileCard';

export function GuestHeader(): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useSignInGate();
  return (
    <ProfileCard user={null}>
      <PageHeading title={t('account.guestTitle')} message={t('account.guestMessage')} />
      <Button label={t('common.signIn')} onPress={() => requireSignIn()} />
    </ProfileCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../utils/toast';
import { useConfig } from '../useConfig';
import { useSignInGate } from '../useSignInGate';
import { useFollows } from './useFollows';

/** Returns a function that opens an empty area editor, unless the user is at the limit. */
export function useOpenNewArea(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();
  const { maxFollowCount } = useConfig().follow;
  const followCount = useFollows().data?.length ?? 0;
  return () => {
    if (followCount >= maxFollowCount) showToast('info', t('follows.limit', { maxFollowCount }));
    else requireSignIn(() => navigation.navigate('AreaEditor'));
  };
}

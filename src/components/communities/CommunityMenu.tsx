import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/communities/useMembership';
import { useDialog } from '../../hooks/useDialog';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { Community } from '../../services/api/generated';
import type { DialogOption } from '../../stores/dialogStore';
import { IconButton } from '../common/IconButton';

export function CommunityMenu({ community }: { community: Community }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chooseOption } = useDialog();
  const requireSignIn = useSignInGate();
  const { id, name, isMember, isMine } = community;
  const { leave } = useMembership(id);

  const options: DialogOption<'report' | 'leave'>[] = [];
  if (!isMine) options.push({ value: 'report', icon: 'flag-outline', label: t('common.report') });
  if (isMember) {
    const label = t('communities.leave');
    options.push({ value: 'leave', icon: 'exit-to-app', label, isDestructive: true });
  }
  if (options.length === 0) return null;

  async function openMenu(): Promise<void> {
    const action = await chooseOption({ title: name, options });
    if (action === 'leave') leave();
    if (action === 'report')
      requireSignIn(() => navigation.navigate('Report', { targetType: 'community', targetId: id }));
  }

  return (
    <IconButton
      variant="glass"
      icon="dots-horizontal"
      label={t('common.more')}
      onPress={() => void openMenu()}
    />
  );
}

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useDialog } from '../../hooks/useDialog';
import { getFailureCode } from '../../services/api/errors';
import { listCommunitiesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { showToast } from '../../utils/toast';
import { Chip } from '../common/Chip';

const NO_COMMUNITY = 'none';

interface CommunityChipProps {
  communityId: string | null;
  onChange: (communityId: string | null) => void;
}

export function CommunityChip({ communityId, onChange }: CommunityChipProps): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { chooseOption } = useDialog();
  const query = useQuery({
    ...listCommunitiesOptions({ client, query: { scope: 'mine' } }),
    ...PERSISTED_QUERY,
  });
  const selectedCommunity = query.data?.items.find(({ id }) => id === communityId);

  async function chooseCommunity(): Promise<void> {
    const { data, error } = query.data ? query : await query.refetch();
    if (!data) return showToast('error', t(`errors.${getFailureCode(error)}`));
    const options = data.items.map(({ id, name }) => ({ value: id, label: name }));
    if (communityId) options.push({ value: NO_COMMUNITY, label: t('posting.noCommunity') });
    if (options.length === 0) return showToast('info', t('posting.noCommunitiesJoined'));
    const choice = await chooseOption({
      title: t('posting.communityTitle'),
      message: t('posting.communityMessage'),
      options,
    });
    if (choice) onChange(choice === NO_COMMUNITY ? null : choice);
  }

  return (
    <Chip
      icon="account-group-outline"
      label={selectedCommunity?.name ?? t('posting.community')}
      isSelected={communityId ? true : undefined}
      onPress={() => void chooseCommunity()}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createShopLink, revokeShopLink, type Reward } from '../../services/api/generated';
import { showToast } from '../../utils/toast';
import { useDialog } from '../useDialog';
import { useInvalidate } from '../useInvalidate';

interface ShopLinkActions {
  hasLink: boolean;
  /** False for a link from an earlier visit: the server returns a link once and keeps its hash. */
  canShareLink: boolean;
  isCreating: boolean;
  isRevoking: boolean;
  shareLink: () => void;
  renewLink: () => Promise<void>;
  revokeLink: () => Promise<void>;
}

export function useShopLink(reward: Reward): ShopLinkActions {
  const { t } = useTranslation();
  const { client, services } = useRuntime();
  const invalidate = useInvalidate();
  const { askConfirmation } = useDialog();
  const [url, setUrl] = useState<string | null>(null);
  const request = { client, path: { id: reward.id } };
  const title = t('studio.shopLink.shareTitle', { shopName: reward.shopName });

  const creation = useMutation({
    mutationFn: () => createShopLink(request),
    onSuccess({ data }) {
      setUrl(data.url);
      invalidate('getEditorWorld');
      void services.system.shareLink({ title, url: data.url });
    },
  });
  const revocation = useMutation({
    mutationFn: () => revokeShopLink(request),
    onSuccess() {
      setUrl(null);
      invalidate('getEditorWorld');
      showToast('success', t('studio.shopLink.revoked'));
    },
  });
  const confirmAction = (action: 'renew' | 'revoke'): Promise<boolean> =>
    askConfirmation({
      title: t(`studio.shopLink.${action}.title`),
      message: t(`studio.shopLink.${action}.message`),
      confirmLabel: t(`studio.shopLink.${action}.label`),
      isDestructive: true,
    });

  return {
    hasLink: reward.hasShopLink || url !== null,
    canShareLink: !reward.hasShopLink || url !== null,
    isCreating: creation.isPending,
    isRevoking: revocation.isPending,
    shareLink: () => (url ? void services.system.shareLink({ title, url }) : creation.mutate()),
    async renewLink() {
      if (await confirmAction('renew')) creation.mutate();
    },
    async revokeLink() {
      if (await confirmAction('revoke')) revocation.mutate();
    },
  };
}

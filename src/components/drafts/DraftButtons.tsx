import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraftActions } from '../../hooks/drafts/useDraftActions';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useStoreApi } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import type { DraftStatus, PinDraft } from '../../services/drafts/pinDraft';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';

interface DraftButtonsProps {
  draft: PinDraft;
  status: DraftStatus;
  isDisabled: boolean;
}

export function DraftButtons({ draft, status, isDisabled }: DraftButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireLocation = useLocationGate();
  const { askConfirmation } = useDialog();
  const { resendDraft, discardDraft } = useDraftActions();
  const activity = useStoreApi(draftActivityStore);

  async function confirmDiscard(): Promise<void> {
    activity.setState({ lockedDraftId: draft.id });
    const isConfirmed = await askConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage', { title: draft.title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft(draft);
    activity.setState({ lockedDraftId: null });
  }

  return (
    <Row isWrapping>
      {status !== 'pending' && (
        <Button
          label={t(status === 'stale' ? 'drafts.postStale' : 'drafts.sendAgain')}
          isCompact
          isDisabled={isDisabled}
          onPress={() => requireLocation('posting', () => resendDraft(draft))}
          style={styles.grow}
        />
      )}
      <Row style={styles.grow}>
        <Button
          label={t('common.edit')}
          icon="pencil-outline"
          variant="secondary"
          isCompact
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('EditDraft', { draftId: draft.id })}
          style={styles.grow}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('common.discard')}
          color="danger"
          isDisabled={isDisabled}
          onPress={() => void confirmDiscard()}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

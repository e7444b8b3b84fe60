import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from './useDialog';

/**
 * Asks before leaving a form with unsaved input. Call the returned function after a save, so that
 * the navigation that follows is not questioned.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isReleased.current) return navigation.dispatch(data.action);
    void askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isReleased.current = true;
  };
}

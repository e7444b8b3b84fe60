import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { dialogStore, type Dialog } from '../stores/dialogStore';
import { useStoreApi } from './useAppStore';

interface Question extends Omit<Dialog, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Each promise settles after the dialog has closed, so that the caller can navigate at once. */
interface DialogActions {
  /** Resolves to the chosen option's value, or to null on cancel. */
  chooseOption: <Value extends string>(dialog: Dialog<Value>) => Promise<Value | null>;
  askConfirmation: (question: Question) => Promise<boolean>;
}

export function useDialog(): DialogActions {
  const store = useStoreApi(dialogStore);
  return useMemo(() => {
    function chooseOption<Value extends string>(dialog: Dialog<Value>): Promise<Value | null> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const request = {
          dialog,
          resolve: (value: string | null) => resolve(value as Value | null),
        };
        store.setState(({ requests }) => ({ requests: [...requests, request] }));
      });
    }
    async function askConfirmation({
      confirmLabel,
      isDestructive,
      ...dialog
    }: Question): Promise<boolean> {
      const options = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await chooseOption({ ...dialog, options })) !== null;
    }
    return { chooseOption, askConfirmation };
  }, [store]);
}

import type { ReactNode } from 'react';
import type { IconName } from '../models/icon';
import type { StoreDefinition } from './StoreRegistry';

export interface DialogOption<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface Dialog<Value extends string = string> {
  picture?: ReactNode;
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  cancelLabel?: string;
}

interface DialogState {
  /** The first is shown; the others wait for it to close. */
  requests: { dialog: Dialog; resolve: (value: string | null) => void }[];
}

export const dialogStore: StoreDefinition<DialogState> = {
  name: 'dialog',
  scope: 'memory',
  create: () => ({ requests: [] }),
};

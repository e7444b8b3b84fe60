import type { ComponentType } from 'react';
import type { ColorScheme } from '../../constants/theme';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name with the first authorization only. */
  fullName: string | null;
}

export interface AppleButtonProps {
  scheme: ColorScheme;
  onPress: () => void;
}

export interface AppleSignInService {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. `nonce` reaches Apple unchanged. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
  /** The App Store requires the system's own button. */
  Button: ComponentType<AppleButtonProps>;
}

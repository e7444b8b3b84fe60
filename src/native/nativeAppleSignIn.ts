import * as Apple from 'expo-apple-authentication';
import { createElement, type ReactElement } from 'react';
import { RADII, SIZES } from '../constants/theme';
import type { AppleButtonProps, AppleSignInService } from '../services/auth/AppleSignInService';

const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;

function AppleButton({ scheme, onPress }: AppleButtonProps): ReactElement {
  return createElement(Apple.AppleAuthenticationButton, {
    buttonType: Apple.AppleAuthenticationButtonType.CONTINUE,
    buttonStyle: scheme === 'dark' ? WHITE : BLACK,
    cornerRadius: RADII.card,
    style: { height: SIZES.button },
    onPress,
  });
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const nativeAppleSignIn: AppleSignInService = {
  Button: AppleButton,
  isAvailable: () => Apple.isAvailableAsync(),
  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
        nonce,
        requestedScopes: [FULL_NAME, EMAIL],
      });
      if (!identityToken || !authorizationCode)
        throw new Error('Apple returned no identityToken or no authorizationCode');
      return {
        identityToken,
        authorizationCode,
        fullName: fullName?.givenName ? Apple.formatFullName(fullName) : null,
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};

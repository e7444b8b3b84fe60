import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import axios from 'axios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import { RADII, SIZES, TYPOGRAPHY } from '../../src/constants/theme';
import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignInService,
} from '../../src/services/auth/AppleSignInService';

function FakeAppleButton({ scheme, onPress }: AppleButtonProps): ReactElement {
  const { i18n } = useTranslation();
  const [backgroundColor, color] = scheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  const label = i18n.language === 'vi' ? 'Tiếp tục với Apple' : 'Continue with Apple';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <MaterialCommunityIcons aria-hidden name="apple" size={22} color={color} />
      <Text style={[TYPOGRAPHY.headline, { color }]}>{label}</Text>
    </Pressable>
  );
}

/** Signs in as the dev server's one Apple user, with a token signed by its local key set. */
export function createFakeAppleSignIn(apiUrl: string): AppleSignInService {
  return {
    Button: FakeAppleButton,
    isAvailable: () => Promise.resolve(true),
    requestCredential: async (nonce) =>
      (await axios.post<AppleCredential>(`${apiUrl}/dev/apple-credential`, { nonce })).data,
  };
}

const styles = StyleSheet.create({
  button: {
    height: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.card,
  },
});

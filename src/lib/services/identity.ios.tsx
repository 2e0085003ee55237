import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppColorScheme } from '@/theme/colorScheme';
import { BUTTON_HEIGHT, RADIUS } from '@/theme/tokens';
import type { IdentityService, SignInButtonProps } from './services';

function AppleSignInButton({ label, onPress }: SignInButtonProps): ReactNode {
  const colorScheme = useAppColorScheme();
  return (
    <AppleAuthenticationButton
      buttonType={label === 'Create account' ? ButtonType.SIGN_UP : ButtonType.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={RADIUS.card}
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const platformIdentity: IdentityService = {
  SignInButton: AppleSignInButton,
  async requestIdToken(hashedNonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: hashedNonce,
      });
      if (identityToken === null) throw new Error('Apple returned no identityToken');
      return {
        provider: 'apple',
        idToken: identityToken,
        authorizationCode: authorizationCode ?? undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

// Apple's button has no intrinsic size, and draws nothing without one.
const styles = StyleSheet.create({ button: { width: '100%', height: BUTTON_HEIGHT } });

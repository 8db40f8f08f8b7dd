import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, Radius } from '@/constants/theme';
import type { AppleSignIn } from '@/services/interfaces';

function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={Radius.md}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
        nonce,
        requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('The Apple credential lacks identityToken or authorizationCode');
      }
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { identityToken, authorizationCode, fullName: name || null };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({
  button: { height: BUTTON_HEIGHT },
});

import { create } from 'axios';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { getLanguage } from '@/i18n';
import type { AppleCredential, AppleSignIn, ServerConnection } from '@/services/interfaces';

const BUTTON_LABELS = { en: 'Sign in with Apple', he: 'התחברות עם Apple' };

/** The Apple ID that every fake device is signed in to. */
const APPLE_USER = { subject: 'fake-device-user', fullName: 'Tamar Golan' };

function FakeAppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const label = BUTTON_LABELS[getLanguage()];
  return <Button icon="logo-apple" label={label} onPress={onPress} style={styles.button} />;
}

/** Gets its credentials from the dev server's stand-in for Apple, which signs them. */
export function createFakeAppleSignIn({ baseUrl, httpAdapter }: ServerConnection): AppleSignIn {
  const appleApi = create({ adapter: httpAdapter });
  return {
    Button: FakeAppleButton,
    async requestCredential(nonce) {
      const url = `${baseUrl}/dev/apple/authorize`;
      return (await appleApi.post<AppleCredential | null>(url, { ...APPLE_USER, nonce })).data;
    },
  };
}

const styles = StyleSheet.create({
  button: { backgroundColor: 'black' },
});

import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createAppleNonce, signInWithApple } from '@/api/generated';
import { Row } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Colors, Spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getLanguage, t } from '@/i18n';
import type { AppleSignIn } from '@/services/interfaces';
import { startSession } from '@/stores/session';

async function runAppleSignIn(appleSignIn: AppleSignIn): Promise<void> {
  const { data: challenge } = await createAppleNonce();
  const credential = await appleSignIn.requestCredential(challenge.nonce);
  if (!credential) return;
  const { data } = await signInWithApple({ body: { ...credential, language: getLanguage() } });
  startSession(data);
}

export function AppleSignInSection({ appleSignIn }: { appleSignIn: AppleSignIn }): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: runAppleSignIn });
  // Apple's button has no disabled state of its own.
  const isDisabled = !useIsOnline() || isPending;
  return (
    <>
      <Row gap="md">
        <View style={styles.rule} />
        <Text variant="detail" color="textMuted">
          {t('auth.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
      <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
        <appleSignIn.Button
          onPress={() => {
            if (!isDisabled) mutate(appleSignIn);
          }}
        />
        {isPending && <ActivityIndicator color={Colors.textInverse} style={styles.spinner} />}
      </View>
      {error && !isAxiosError(error) ? (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t('errors.invalid_apple_credential')}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: 1, backgroundColor: Colors.border },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
  spinner: { position: 'absolute', top: 0, bottom: 0, end: Spacing.lg },
});

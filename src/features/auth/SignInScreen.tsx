import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/Layout';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { useServices } from '@/services/context';

import { AppleSignInSection } from './AppleSignInSection';
import { LegalNotice } from './LegalNotice';
import { PhoneForm } from './PhoneForm';
import { SignInHero } from './SignInHero';
import { useSessionRevocation } from './signOut';

export function SignInScreen(): ReactElement {
  const { appleSignIn } = useServices();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useSessionRevocation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <Column gap="md" style={[styles.panel, { paddingBottom: Math.max(bottom, Spacing.lg) }]}>
          <PhoneForm
            onCodeSent={(phone) => router.push({ pathname: '/auth/code', params: { phone } })}
          />
          {appleSignIn && <AppleSignInSection appleSignIn={appleSignIn} />}
          <LegalNotice />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    marginTop: -Radius.xl,
    padding: Spacing.xl,
    borderTopStartRadius: Radius.xl,
    borderTopEndRadius: Radius.xl,
    backgroundColor: Colors.background,
  },
});

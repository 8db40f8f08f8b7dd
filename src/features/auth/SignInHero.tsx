import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { getLanguage, t } from '@/i18n';
import { changeLanguage } from '@/i18n/language';
import { useServices } from '@/services/context';

const PHOTO = require('../../../assets/images/court-night.jpg');

const SCRIM_COLORS = [`${Colors.onAccent}00`, `${Colors.onAccent}66`, Colors.onAccent] as const;

export function SignInHero(): ReactElement {
  const services = useServices();
  const { top } = useSafeAreaInsets();
  const otherLanguage = getLanguage() === 'he' ? 'en' : 'he';
  return (
    <View style={[styles.hero, { paddingTop: top }]}>
      <Image accessible={false} source={PHOTO} contentFit="cover" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      <OfflineBanner />
      <Button
        isSmall
        icon="globe-outline"
        label={t(`settings.languageNames.${otherLanguage}`)}
        onPress={() => changeLanguage(services, otherLanguage)}
        style={styles.languageButton}
      />
      <Column gap="xs" style={styles.brand}>
        <Logo size={44} isInverse />
        <View accessible>
          <Text variant="title" color="textInverse">
            {t('auth.taglineBook')}
          </Text>
          <Text variant="title" color="accent">
            {t('auth.taglinePay')}
          </Text>
        </View>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, backgroundColor: Colors.onAccent },
  languageButton: {
    alignSelf: 'flex-end',
    marginTop: Spacing.sm,
    marginEnd: Spacing.lg,
    borderRadius: Radius.pill,
    backgroundColor: Colors.overlay,
  },
  brand: {
    marginTop: 'auto',
    paddingHorizontal: Spacing.xl,
    paddingBottom: Radius.xl + Spacing.xl,
  },
});

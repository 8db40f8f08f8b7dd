/** The entry point of the browser preview. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createApp } from '@/bootstrap/createApp';
import { routeContext } from '@/bootstrap/routeContext';
import { useLanguage } from '@/i18n/language';

import { createPreviewServices } from './preview/createPreviewServices';
import { applyPhoneAppearance } from './preview/phoneAppearance';

applyPhoneAppearance();

const App = createApp(createPreviewServices(), routeContext);

function Preview(): ReactElement {
  // react-native-web resolves start and end from the nearest `dir`, a prop that phones lack.
  const directionProps = { dir: useLanguage() === 'he' ? 'rtl' : 'ltr' };
  return (
    <View {...directionProps} style={styles.phone}>
      <App />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 480, marginHorizontal: 'auto' },
});

registerRootComponent(Preview);

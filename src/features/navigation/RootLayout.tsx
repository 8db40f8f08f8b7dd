import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactElement } from 'react';

import { ToastHost } from '@/components/ToastHost';
import { Colors } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useLanguage } from '@/i18n/language';
import { useTabTracking } from '@/utils/navigation';

import { getPathStage, useAccessStage } from './accessStages';
import { SessionEffects } from './SessionEffects';
import { useStageRedirect } from './useStageRedirect';

export function RootLayout(): ReactElement {
  const stage = useAccessStage();
  const language = useLanguage();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  useTabTracking();
  useStageRedirect(stage);
  return (
    <>
      <StatusBar style="dark" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          contentStyle: { backgroundColor: Colors.background },
        }}
        screenLayout={({ route, children }) => (
          <Fragment key={language}>{getPathStage(`/${route.name}`) === stage && children}</Fragment>
        )}
      />
      {stage === 'signedIn' && <SessionEffects />}
      <ToastHost />
    </>
  );
}

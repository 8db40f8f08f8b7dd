import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <EmptyState
        icon="construct-outline"
        title={t('common.screenFailed')}
        message={t('common.screenFailedHint')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

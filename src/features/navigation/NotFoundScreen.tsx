import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<Header title={<Logo />} />}>
      <EmptyState
        icon="compass-outline"
        title={t('common.pageMissing')}
        message={t('common.pageMissingHint')}
        action={{ label: t('common.goHome'), onPress: () => openTab('/') }}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/Layout';
import { QuickAction } from '@/components/QuickAction';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

export function HomeQuickActions(): ReactElement {
  return (
    <Row gap="xs">
      <QuickAction icon="calendar" label={t('home.book')} onPress={() => openTab('/clubs')} />
      <QuickAction
        icon="tennisball"
        label={t('home.openGames')}
        onPress={() => openTab('/play?section=games')}
      />
      <QuickAction
        icon="trophy"
        label={t('home.events')}
        onPress={() => openTab('/play?section=activities')}
      />
      <QuickAction
        icon="videocam"
        label={t('home.myMoves')}
        onPress={() => router.push('/moves')}
      />
    </Row>
  );
}

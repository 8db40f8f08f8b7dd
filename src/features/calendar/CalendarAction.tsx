import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { QuickAction } from '@/components/QuickAction';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { useServices } from '@/services/context';
import type { CalendarEvent } from '@/services/interfaces';
import { showToast } from '@/stores/toast';

/** Opens the phone's event editor with `event` filled in. */
export function CalendarAction({ event }: { event: CalendarEvent }): ReactElement {
  const { calendar, system } = useServices();
  const addition = useMutation({
    mutationFn: () => calendar.addEvent(event),
    meta: { invalidatedTags: [] },
    onSuccess: (outcome) => {
      if (outcome === 'saved') showToast(t('calendar.saved'));
    },
    onError: () => showToast(t('calendar.failed'), 'error'),
  });

  function openSettings(): void {
    addition.reset();
    void system.openSettings();
  }

  return (
    <>
      <QuickAction
        icon="calendar"
        label={t('calendar.action')}
        isDisabled={addition.isPending}
        onPress={addition.mutate}
      />
      {addition.data === 'denied' && (
        <Sheet
          title={t('calendar.deniedTitle')}
          onClose={addition.reset}
          footer={<Button label={t('common.openSettings')} onPress={openSettings} />}
        >
          <Text variant="detail" color="textMuted">
            {t('calendar.deniedMessage')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

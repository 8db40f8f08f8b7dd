import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { useSignOut } from './signOut';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  return (
    <Sheet
      title={t('settings.signOutTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('settings.signOut')} onPress={signOut} />
          <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{t('settings.signOutMessage')}</Text>
    </Sheet>
  );
}

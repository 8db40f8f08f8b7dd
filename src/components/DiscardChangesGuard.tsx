import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { t } from '@/i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** While `isActive`, asks before the screen is left by a button, a swipe or Android's back key. */
export function DiscardChangesGuard({ isActive }: { isActive: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeSheet = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet
      title={t('profile.discard.title')}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('profile.discard.keepEditing')} onPress={closeSheet} />
          <Button
            variant="destructive"
            label={t('profile.discard.confirm')}
            onPress={discardChanges}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('profile.discard.message')}</Text>
    </Sheet>
  );
}

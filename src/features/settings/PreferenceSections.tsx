import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Profile } from '@/api/generated';
import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { PushPermissionPrompt } from '@/features/notifications/PushPermissionPrompt';
import { ReminderSettings } from '@/features/profile/ReminderSettings';
import { useStoreProfile } from '@/features/profile/useStoreProfile';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { showErrorToast } from '@/stores/toast';

/** Saves each change at once, and shows the requested value while it is being saved. */
function usePreference<Field extends 'notifyPrefs' | 'isDiscoverable'>(
  profile: Profile,
  field: Field,
): [Profile[Field], (value: Profile[Field]) => void] {
  const update = useMutation({
    ...updateProfileMutation(),
    // Mutations with one scope run in order, so the last change wins.
    scope: { id: 'preferences' },
    meta: { invalidatedTags: ['users'] },
    onSuccess: useStoreProfile(),
    onError: showErrorToast,
  });
  const pendingValue = update.isPending ? (update.variables.body[field] as Profile[Field]) : null;
  return [pendingValue ?? profile[field], (value) => update.mutate({ body: { [field]: value } })];
}

export function PreferenceSections({ profile }: { profile: Profile }): ReactElement {
  const isOnline = useIsOnline();
  const [notifyPrefs, setNotifyPrefs] = usePreference(profile, 'notifyPrefs');
  const [isDiscoverable, setIsDiscoverable] = usePreference(profile, 'isDiscoverable');
  return (
    <>
      <SectionHeader title={t('settings.notifications')} />
      <PushPermissionPrompt isDenialShown />
      <ReminderSettings value={notifyPrefs} onChange={setNotifyPrefs} isDisabled={!isOnline} />
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t('settings.slotAlerts')}
          onPress={() => router.push('/alerts')}
        />
      </ListCard>
      <SectionHeader title={t('settings.privacy')} />
      <ListCard>
        <SwitchRow
          icon="people-outline"
          title={t('settings.discoverable')}
          subtitle={t('settings.discoverableHint')}
          isDisabled={!isOnline}
          value={isDiscoverable}
          onChange={setIsDiscoverable}
        />
        <ListRow
          icon="ban-outline"
          title={t('moderation.blockedPlayers')}
          onPress={() => router.push('/settings/blocked')}
        />
      </ListCard>
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import type { Profile } from '@/api/generated';
import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { ErrorNotice, Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';

import { AvailabilityField } from './AvailabilityField';
import { GameFields } from './GameFields';
import { IdentityFields } from './IdentityFields';
import { ProfileLoader } from './ProfileLoader';
import { ReminderFields } from './ReminderSettings';
import { type ProfileFormValues, useProfileForm } from './useProfileForm';
import { useStoreProfile } from './useStoreProfile';

function EditForm({ profile }: { profile: Profile }): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const { control, handleSubmit, formState } = useProfileForm(profile);
  const { isDirty, dirtyFields } = formState;
  const update = useMutation({ ...updateProfileMutation(), onSuccess: useStoreProfile() });

  // The guard has to render as inactive before the screen can close.
  useEffect(() => {
    if (!update.isSuccess) return;
    showToast(t('profile.saved'));
    navigateBack();
  }, [update.isSuccess]);

  function saveProfile({ level, ...values }: ProfileFormValues): void {
    // A result may have moved the level since the form opened.
    update.mutate({ body: dirtyFields.level ? { ...values, level } : values });
  }

  return (
    <>
      {section === 'availability' ? (
        <ScrollContent>
          <AvailabilityField control={control} />
          <Hint icon="people-outline" message={t('profile.availabilityHint')} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <IdentityFields control={control} />
          <GameFields control={control} />
          <SectionHeader title={t('profile.steps.reminders.title')} />
          <ReminderFields control={control} />
        </ScrollContent>
      )}
      <FooterBar>
        <ErrorNotice error={update.error} />
        <Button
          label={t('common.save')}
          requiresNetwork
          isLoading={update.isPending}
          onPress={handleSubmit(saveProfile)}
        />
      </FooterBar>
      <DiscardChangesGuard isActive={isDirty && !update.isSuccess} />
    </>
  );
}

export function ProfileEditScreen(): ReactElement {
  return (
    <Screen header={<Header title={t('profile.editTitle')} />}>
      <ProfileLoader>{(profile) => <EditForm profile={profile} />}</ProfileLoader>
    </Screen>
  );
}

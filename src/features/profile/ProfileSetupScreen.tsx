import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Profile } from '@/api/generated';
import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { BackButton, Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Screen, Toolbar } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { SignOutSheet } from '@/features/auth/SignOutSheet';
import { PushPermissionPrompt } from '@/features/notifications/PushPermissionPrompt';
import { t } from '@/i18n';
import { markProfileComplete } from '@/stores/session';

import { GameFields } from './GameFields';
import { IdentityFields } from './IdentityFields';
import { ProfileLoader } from './ProfileLoader';
import { ReminderFields } from './ReminderSettings';
import { StepProgress } from './StepProgress';
import { useProfileForm } from './useProfileForm';
import { useStoreProfile } from './useStoreProfile';

const STEPS = [
  { name: 'identity', Fields: IdentityFields },
  { name: 'game', Fields: GameFields },
  { name: 'reminders', Fields: ReminderFields },
] as const;

interface SetupFormProps {
  profile: Profile;
  step: (typeof STEPS)[number];
  onContinue: () => void;
}

function SetupForm({ profile, step, onContinue }: SetupFormProps): ReactElement {
  const { control, handleSubmit } = useProfileForm(profile);
  const storeProfile = useStoreProfile();
  const update = useMutation({
    ...updateProfileMutation(),
    onSuccess(savedProfile) {
      storeProfile(savedProfile);
      markProfileComplete();
    },
  });
  return (
    <>
      <ScrollContent key={step.name}>
        {step.name !== 'game' && (
          <Column gap="xs">
            <Text role="heading" variant="title">
              {t(`profile.steps.${step.name}.heading`)}
            </Text>
            <Text color="textSecondary">{t(`profile.steps.${step.name}.message`)}</Text>
          </Column>
        )}
        <step.Fields control={control} />
        {step.name === 'reminders' && <PushPermissionPrompt isDenialShown />}
      </ScrollContent>
      <FooterBar>
        <ErrorNotice error={update.error} />
        {step === STEPS.at(-1) ? (
          <Button
            label={t('profile.finish')}
            requiresNetwork
            isLoading={update.isPending}
            onPress={handleSubmit((body) => update.mutate({ body }))}
          />
        ) : (
          <Button label={t('common.continue')} onPress={handleSubmit(onContinue)} />
        )}
      </FooterBar>
    </>
  );
}

export function ProfileSetupScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const step = STEPS[stepIndex] ?? STEPS[0];

  useEffect(() => {
    if (stepIndex === 0) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => listener.remove();
  }, [stepIndex]);

  const backButton =
    stepIndex === 0 ? (
      <BackButton isClose onPress={() => setIsSignOutOpen(true)} />
    ) : (
      <BackButton onPress={() => setStepIndex(stepIndex - 1)} />
    );
  return (
    <Screen header={<Header title={t(`profile.steps.${step.name}.title`)} start={backButton} />}>
      <Toolbar>
        <StepProgress stepNumber={stepIndex + 1} stepCount={STEPS.length} />
      </Toolbar>
      <ProfileLoader>
        {(profile) => (
          <SetupForm profile={profile} step={step} onContinue={() => setStepIndex(stepIndex + 1)} />
        )}
      </ProfileLoader>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { verifySmsCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { getLanguage } from '@/i18n';
import { startSession } from '@/stores/session';

import { SmsCodeForm } from './SmsCodeForm';

export function CodeScreen(): ReactElement {
  const { phone } = useLocalSearchParams<{ phone?: string }>();
  const verification = useMutation({ ...verifySmsCodeMutation(), onSuccess: startSession });
  if (!phone) return <Redirect href="/auth/sign-in" />;
  return (
    <Screen header={<Header title={<Logo />} />}>
      <ScrollContent>
        <SmsCodeForm
          phone={phone}
          verification={verification}
          onSubmit={(code) =>
            verification.mutate({ body: { phone, code, language: getLanguage() } })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { requestSmsCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import { getLanguage, t } from '@/i18n';

export function SignInScreen(): ReactElement {
  const [phone, setPhone] = useState('');
  const request = useMutation({
    ...requestSmsCodeMutation(),
    onSuccess: () => router.push({ pathname: '/auth/code', params: { phone } }),
  });
  return (
    <Screen header={<Header title={<Logo />} start={null} />}>
      <ScrollContent>
        <TextField
          label={t('auth.phone')}
          isLtr
          inputMode="tel"
          value={phone}
          onChangeText={setPhone}
        />
        <ErrorNotice error={request.error} />
        <Button
          label={t('auth.sendCode')}
          requiresNetwork
          isLoading={request.isPending}
          onPress={() => request.mutate({ body: { phone, language: getLanguage() } })}
        />
      </ScrollContent>
    </Screen>
  );
}

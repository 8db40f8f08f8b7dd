import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { verifySmsCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import { getLanguage, t } from '@/i18n';
import { startSession } from '@/stores/session';

export function CodeScreen(): ReactElement {
  const { phone } = useLocalSearchParams<{ phone: string }>();
  const [code, setCode] = useState('');
  const verification = useMutation({ ...verifySmsCodeMutation(), onSuccess: startSession });
  return (
    <Screen header={<Header title={<Logo />} />}>
      <ScrollContent>
        <TextField
          label={t('auth.code')}
          isLtr
          inputMode="numeric"
          value={code}
          onChangeText={setCode}
        />
        <ErrorNotice error={verification.error} />
        <Button
          label={t('common.continue')}
          requiresNetwork
          isLoading={verification.isPending}
          onPress={() => verification.mutate({ body: { phone, code, language: getLanguage() } })}
        />
      </ScrollContent>
    </Screen>
  );
}

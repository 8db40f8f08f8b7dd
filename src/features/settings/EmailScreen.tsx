import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import { requestEmailCode } from '@/api/generated';
import {
  removeEmailMutation,
  requestEmailCodeMutation,
  verifyEmailMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { CodeForm } from '@/features/auth/CodeForm';
import { RecipientForm } from '@/features/auth/RecipientForm';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { showErrorToast, showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';
import { isolateLtr } from '@/utils/text';

import { ContactDetailLayout } from './ContactDetailLayout';

function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const request = useMutation({
    ...requestEmailCodeMutation(),
    meta: { invalidatedTags: [] },
    onSuccess: (_data, { body }) => onCodeSent(body.email),
  });
  return (
    <RecipientForm
      fieldProps={{
        label: t('settings.email.label'),
        icon: 'mail-outline',
        placeholder: 'name@example.com',
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      schema={z
        .string()
        .trim()
        .pipe(z.email(t('settings.email.invalid')))}
      request={request}
      onSubmit={(email) => request.mutate({ body: { email } })}
    />
  );
}

function EmailCodeForm({ email }: { email: string }): ReactElement {
  const verification = useMutation({
    ...verifyEmailMutation(),
    onSuccess: () => showToast(t('settings.email.verified')),
  });
  return (
    <CodeForm
      recipient={isolateLtr(email)}
      verification={verification}
      requestCode={() => requestEmailCode({ body: { email } })}
      onSubmit={(code) =>
        verification.mutate({ body: { email, code } }, { onSuccess: navigateBack })
      }
    />
  );
}

export function EmailScreen(): ReactElement {
  const currentEmail = useProfile().data?.email;
  const [newEmail, setNewEmail] = useState<string | null>(null);
  const removal = useMutation({
    ...removeEmailMutation(),
    onSuccess: () => showToast(t('settings.email.removed')),
    onError: showErrorToast,
  });
  return (
    <ContactDetailLayout
      kind="email"
      title={t('settings.email.title')}
      verifiedValue={currentEmail && isolateLtr(currentEmail)}
      codeForm={newEmail ? <EmailCodeForm email={newEmail} /> : null}
      onLeaveCodeForm={() => setNewEmail(null)}
    >
      <EmailForm onCodeSent={setNewEmail} />
      {currentEmail ? (
        <Button
          variant="destructive"
          label={t('settings.email.remove')}
          requiresNetwork
          isLoading={removal.isPending}
          onPress={() => removal.mutate({})}
        />
      ) : null}
    </ContactDetailLayout>
  );
}

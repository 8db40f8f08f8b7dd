import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { requestSmsCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { zSmsCodeRequest } from '@/api/generated/zod.gen';
import { getLanguage, t } from '@/i18n';

import { RecipientForm } from './RecipientForm';

const { phone: phoneSchema } = zSmsCodeRequest.shape;

export function PhoneForm({ onCodeSent }: { onCodeSent: (phone: string) => void }): ReactElement {
  const request = useMutation({
    ...requestSmsCodeMutation(),
    meta: { invalidatedTags: [] },
    onSuccess: (_data, { body }) => onCodeSent(body.phone),
  });
  return (
    <RecipientForm
      fieldProps={{
        label: t('auth.phone'),
        icon: 'call-outline',
        placeholder: '050-000-0000',
        inputMode: 'tel',
        autoComplete: 'tel',
        maxLength: phoneSchema.maxLength ?? undefined,
      }}
      schema={phoneSchema.trim().min(1, t('auth.phoneRequired'))}
      request={request}
      onSubmit={(phone) => request.mutate({ body: { phone, language: getLanguage() } })}
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { getErrorMessage, getInvalidFields, isRefusal } from '@/api/errors';
import { Button } from '@/components/Button';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

import { CodeRequestError, type RequestState } from './CodeRequestError';

interface RecipientFormProps {
  fieldProps: TextFieldProps;
  schema: z.ZodType<string, string>;
  request: RequestState;
  onSubmit: (recipient: string) => void;
}

/** Takes the phone number or email address that a code is sent to. */
export function RecipientForm({
  fieldProps,
  schema,
  request,
  onSubmit,
}: RecipientFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ recipient: schema })),
    defaultValues: { recipient: '' },
  });
  const submitForm = handleSubmit(({ recipient }) => {
    if (isOnline && !request.isPending) onSubmit(recipient);
  });
  const isRecipientRefused = getInvalidFields(request.error).length > 0;
  const refusalMessage = isRecipientRefused ? getErrorMessage(request.error) : undefined;
  return (
    <>
      <Controller
        control={control}
        name="recipient"
        render={({ field, fieldState }) => (
          <TextField
            {...fieldProps}
            isLtr
            value={field.value}
            error={fieldState.error?.message ?? refusalMessage}
            onChangeText={(text) => {
              if (request.error) request.reset();
              field.onChange(text);
            }}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      {!isRecipientRefused && <CodeRequestError error={request.error} />}
      <Button
        label={t(request.error && !isRefusal(request.error) ? 'common.retry' : 'auth.sendCode')}
        requiresNetwork
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </>
  );
}

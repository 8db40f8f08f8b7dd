import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { PhoneInvitee } from '@/api/generated';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { t } from '@/i18n';

import { MAX_FIELD_LENGTH, phoneInviteeSchema } from './phoneInviteeSchema';

interface PhoneInviteeFormProps {
  initialInvitee: PhoneInvitee;
  /** Why the server refused the initial number. It is shown until that number is edited. */
  phoneError?: string;
  submitLabel: string;
  onEdit?: (changes: Partial<PhoneInvitee>) => void;
  onSubmit: (invitee: PhoneInvitee) => void;
}

export function PhoneInviteeForm({
  initialInvitee,
  phoneError,
  submitLabel,
  onEdit,
  onSubmit,
}: PhoneInviteeFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneInviteeSchema),
    defaultValues: initialInvitee,
  });
  return (
    <>
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            label={t('bookingSetup.picker.name')}
            icon="person-outline"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_FIELD_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(label) => {
              field.onChange(label);
              onEdit?.({ label });
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="phone"
        render={({ field, fieldState }) => (
          <TextField
            label={t('bookingSetup.picker.phone')}
            icon="call-outline"
            placeholder="050-000-0000"
            keyboardType="phone-pad"
            isLtr
            maxLength={MAX_FIELD_LENGTH}
            value={field.value}
            error={fieldState.error?.message ?? (fieldState.isDirty ? undefined : phoneError)}
            onChangeText={(phone) => {
              field.onChange(phone);
              onEdit?.({ phone });
            }}
          />
        )}
      />
      <Hint icon="link-outline" message={t('bookingSetup.picker.phoneHint')} />
      <Button label={submitLabel} onPress={handleSubmit((invitee) => onSubmit(invitee))} />
    </>
  );
}

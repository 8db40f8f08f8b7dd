import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { Profile } from '@/api/generated';
import { zNotifyPrefs, zProfileUpdate, zSide, zStyle } from '@/api/generated/zod.gen';

/** The API's fields are optional and nullable, and the form's are neither. */
function requireField<Schema extends z.ZodType>(
  field: z.ZodOptional<z.ZodNullable<Schema>>,
): Schema {
  return field.unwrap().unwrap();
}

export const displayNameSchema = requireField(zProfileUpdate.shape.displayName);

const profileFormSchema = z.object({
  displayName: z.string().trim().pipe(displayNameSchema),
  homeCity: z.string().min(1),
  level: requireField(zProfileUpdate.shape.level),
  side: zSide,
  style: zStyle,
  availability: requireField(zProfileUpdate.shape.availability),
  notifyPrefs: zNotifyPrefs,
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export interface ProfileFieldProps {
  control: Control<ProfileFormValues>;
}

export function useProfileForm(profile: Profile): UseFormReturn<ProfileFormValues> {
  const { displayName, homeCity, level, side, style, availability, notifyPrefs } = profile;
  return useForm({
    resolver: zodResolver(profileFormSchema),
    mode: 'onChange',
    defaultValues: {
      displayName,
      homeCity: homeCity ?? '',
      level,
      side,
      style,
      availability,
      notifyPrefs,
    },
  });
}

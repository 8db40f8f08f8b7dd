import { type ReactElement, useState } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useCities } from '@/hooks/useProfile';
import { getLocalized, t } from '@/i18n';

import { CitySheet } from './CitySheet';
import { displayNameSchema, type ProfileFieldProps } from './useProfileForm';

function CityField({ control }: ProfileFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'homeCity' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const city = useCities().data?.find(({ id }) => id === field.value);
  return (
    <Column gap="sm">
      <Text variant="label">{t('profile.homeCity')}</Text>
      <ListCard>
        <ListRow
          icon="location-outline"
          title={city ? getLocalized(city, 'name') : t('profile.chooseCity')}
          subtitle={t('profile.cityHint')}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
      </ListCard>
      {fieldState.invalid && (
        <Text role="alert" variant="detail" color="error">
          {t('profile.cityRequired')}
        </Text>
      )}
      {isSheetOpen && (
        <CitySheet
          selectedId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

export function IdentityFields({ control }: ProfileFieldProps): ReactElement {
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <Column gap="lg">
      <Column align="center">
        <Avatar name={displayName} size={80} />
      </Column>
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('profile.displayName')}
            placeholder={t('profile.displayNamePlaceholder')}
            autoComplete="name"
            autoCapitalize="words"
            maxLength={displayNameSchema.maxLength ?? undefined}
            value={field.value}
            error={fieldState.invalid ? t('profile.displayNameRequired') : undefined}
            onChangeText={field.onChange}
          />
        )}
      />
      <CityField control={control} />
    </Column>
  );
}

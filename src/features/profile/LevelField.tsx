import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatLevel } from '@/utils/levels';

import type { ProfileFieldProps } from './useProfileForm';

const SELECTABLE_TENTHS = [10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70] as const;
const SELECTABLE_LEVELS = SELECTABLE_TENTHS.map((tenths) => tenths / 10);

export function LevelField({ control }: ProfileFieldProps): ReactElement {
  const { field, formState } = useController({ control, name: 'level' });
  // An earned level such as 3.6 stays among the steps, so that a stray tap can be undone.
  const levels = [...SELECTABLE_LEVELS, formState.defaultValues?.level ?? field.value];
  const lowerLevels = levels.filter((level) => level < field.value);
  const higherLevels = levels.filter((level) => level > field.value);
  const describedTenths =
    SELECTABLE_TENTHS.findLast((tenths) => tenths / 10 <= field.value) ?? SELECTABLE_TENTHS[0];
  return (
    <Card style={styles.card}>
      <Stepper
        decrement={{
          label: t('profile.lowerLevel'),
          isDisabled: lowerLevels.length === 0,
          onPress: () => field.onChange(Math.max(...lowerLevels)),
        }}
        increment={{
          label: t('profile.raiseLevel'),
          isDisabled: higherLevels.length === 0,
          onPress: () => field.onChange(Math.min(...higherLevels)),
        }}
      >
        <Text variant="display" color="primary">
          {formatLevel(field.value)}
        </Text>
        <Text variant="label" isCentered>
          {t(`profile.levels.tenths${describedTenths}.name`)}
        </Text>
      </Stepper>
      <Text variant="detail" color="textMuted" isCentered>
        {t(`profile.levels.tenths${describedTenths}.description`)}
      </Text>
      {!SELECTABLE_LEVELS.includes(field.value) && (
        <Text variant="caption" color="primaryDark" isCentered>
          {t('profile.earnedLevel')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});

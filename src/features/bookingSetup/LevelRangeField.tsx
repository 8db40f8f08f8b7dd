import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatLevel, LEVEL_STEP, type LevelRange, MAX_LEVEL, MIN_LEVEL } from '@/utils/levels';

interface LevelRangeFieldProps {
  value: LevelRange;
  onChange: (range: LevelRange) => void;
}

function BoundStepper({
  bound,
  value,
  onChange,
}: LevelRangeFieldProps & { bound: keyof LevelRange }): ReactElement {
  const level = value[bound];
  const lowerLimit = bound === 'levelMin' ? MIN_LEVEL : value.levelMin;
  const upperLimit = bound === 'levelMax' ? MAX_LEVEL : value.levelMax;
  return (
    <Row justify="space-between">
      <Text variant="label">{t(`bookingSetup.${bound}.label`)}</Text>
      <Column style={styles.stepper}>
        <Stepper
          decrement={{
            label: t(`bookingSetup.${bound}.decrement`),
            isDisabled: level <= lowerLimit,
            onPress: () =>
              onChange({ ...value, [bound]: Math.max(level - LEVEL_STEP, lowerLimit) }),
          }}
          increment={{
            label: t(`bookingSetup.${bound}.increment`),
            isDisabled: level >= upperLimit,
            onPress: () =>
              onChange({ ...value, [bound]: Math.min(level + LEVEL_STEP, upperLimit) }),
          }}
        >
          <Text variant="heading" color="primary" isCompact>
            {formatLevel(level)}
          </Text>
        </Stepper>
      </Column>
    </Row>
  );
}

export function LevelRangeField(props: LevelRangeFieldProps): ReactElement {
  return (
    <Card>
      <BoundStepper bound="levelMin" {...props} />
      <BoundStepper bound="levelMax" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { width: 156 },
});

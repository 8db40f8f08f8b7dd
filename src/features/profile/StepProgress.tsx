import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Layout';
import { Colors, Radius } from '@/constants/theme';
import { t } from '@/i18n';

interface StepProgressProps {
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('profile.progress', { stepNumber, stepCount })}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: Radius.pill, backgroundColor: Colors.border },
  reached: { backgroundColor: Colors.primary },
});

import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import type { AvailabilityBlock } from '@/api/generated';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatHours } from '@/utils/time';

import { addBlock, buildMask, getCoverage, subtractBlock } from './availability';
import { ExactHoursSheet } from './ExactHoursSheet';
import type { ProfileFieldProps } from './useProfileForm';
import { WeekdayRow } from './WeekdayRow';

const PERIODS = [
  { name: 'morning', hours: { startMin: 6 * 60, endMin: 12 * 60 } },
  { name: 'afternoon', hours: { startMin: 12 * 60, endMin: 17 * 60 } },
  { name: 'evening', hours: { startMin: 17 * 60, endMin: 23 * 60 } },
] as const;

export function AvailabilityField({ control }: ProfileFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'availability' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mask = buildMask(field.value);

  function toggleBlock(block: AvailabilityBlock): void {
    const isCovered = getCoverage(mask, block) === 'full';
    field.onChange(isCovered ? subtractBlock(field.value, block) : addBlock(field.value, block));
  }

  return (
    <Column gap="xs">
      <SectionHeader
        title={t('profile.availability')}
        link={{ label: t('profile.exactHours'), onPress: () => setIsSheetOpen(true) }}
      />
      {PERIODS.map(({ name, hours }) => (
        <Column key={name}>
          <Row>
            <Text variant="caption" weight="semibold" color="textSecondary">
              {t(`profile.periods.${name}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatHours(hours)}
            </Text>
          </Row>
          <WeekdayRow
            role="checkbox"
            periodName={t(`profile.periods.${name}`)}
            getCoverage={(weekday) => getCoverage(mask, { weekday, ...hours })}
            onPress={(weekday) => toggleBlock({ weekday, ...hours })}
          />
        </Column>
      ))}
      {fieldState.invalid && (
        <Notice tone="error" icon="alert-circle-outline" title={t('profile.tooManyBlocks')} />
      )}
      {isSheetOpen && (
        <ExactHoursSheet
          blocks={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

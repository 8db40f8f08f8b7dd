import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { zSide, zStyle } from '@/api/generated/zod.gen';
import { Column } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';

import { AvailabilityField } from './AvailabilityField';
import { LevelField } from './LevelField';
import type { ProfileFieldProps } from './useProfileForm';

export function GameFields({ control }: ProfileFieldProps): ReactElement {
  const { field: sideField } = useController({ control, name: 'side' });
  const { field: styleField } = useController({ control, name: 'style' });
  return (
    <Column gap="md">
      <Column gap="sm">
        <SectionHeader title={t('profile.level')} />
        <LevelField control={control} />
      </Column>
      <Column gap="xs">
        <SectionHeader title={t('profile.side')} />
        <SegmentedControl
          options={zSide.options.map((value) => ({ value, label: t(`profile.sides.${value}`) }))}
          value={sideField.value}
          onChange={sideField.onChange}
        />
      </Column>
      <Column gap="xs">
        <SectionHeader title={t('profile.style')} />
        <SegmentedControl
          options={zStyle.options.map((value) => ({ value, label: t(`common.style.${value}`) }))}
          value={styleField.value}
          onChange={styleField.onChange}
        />
      </Column>
      <AvailabilityField control={control} />
    </Column>
  );
}

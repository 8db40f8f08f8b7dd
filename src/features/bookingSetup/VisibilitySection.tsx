import type { ReactElement } from 'react';

import { zVisibility } from '@/api/generated/zod.gen';
import { Hint } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';
import { formatLevelRange } from '@/utils/levels';

import { LevelRangeField } from './LevelRangeField';
import type { SetupForm } from './useSetupForm';

export function VisibilitySection({ form }: { form: SetupForm }): ReactElement {
  const { values, updateValues } = form;
  const range = formatLevelRange(values.levelRange);
  return (
    <>
      <SectionHeader title={t('bookingSetup.whoCanJoin')} />
      <SegmentedControl
        options={zVisibility.options.map((value) => ({
          value,
          label: t(`bookingSetup.visibility.${value}`),
        }))}
        value={values.visibility}
        onChange={(visibility) => updateValues({ visibility })}
      />
      {values.visibility === 'open' && (
        <>
          <LevelRangeField
            value={values.levelRange}
            onChange={(levelRange) => updateValues({ levelRange })}
          />
          <Hint icon="people-outline" message={t('bookingSetup.openGameHint', { range })} />
        </>
      )}
    </>
  );
}

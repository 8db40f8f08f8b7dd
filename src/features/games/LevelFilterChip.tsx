import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Hint } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { LevelRangeField } from '@/features/bookingSetup/LevelRangeField';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import {
  formatLevel,
  formatLevelRangeLabel,
  FULL_LEVEL_RANGE,
  getDefaultLevelRange,
  type LevelRange,
} from '@/utils/levels';

interface LevelFilterChipProps {
  range: LevelRange | null;
  onChange: (range: LevelRange | null) => void;
}

function LevelSheet({
  range,
  onChange,
  onClose,
}: LevelFilterChipProps & { onClose: () => void }): ReactElement {
  const level = useProfile().data?.level;
  const [editedRange, setEditedRange] = useState(range);
  const value =
    editedRange ?? (level === undefined ? FULL_LEVEL_RANGE : getDefaultLevelRange(level));

  function applyRange(selectedRange: LevelRange | null): void {
    onClose();
    onChange(selectedRange);
  }

  const footer = (
    <>
      <Button label={t('games.filters.apply')} onPress={() => applyRange(value)} />
      <Button
        variant="plain"
        label={t('games.filters.anyLevel')}
        onPress={() => applyRange(null)}
      />
    </>
  );
  return (
    <Sheet title={t('games.filters.level')} footer={footer} onClose={onClose}>
      <LevelRangeField value={value} onChange={setEditedRange} />
      {level !== undefined && (
        <Hint
          icon="information-circle-outline"
          message={t('games.filters.levelHint', { level: formatLevel(level) })}
        />
      )}
    </Sheet>
  );
}

export function LevelFilterChip({ range, onChange }: LevelFilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = range ? formatLevelRangeLabel(range) : t('games.filters.level');
  return (
    <>
      <Chip
        icon="speedometer-outline"
        label={label}
        isSelected={range !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LevelSheet range={range} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

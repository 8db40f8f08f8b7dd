import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RadioRow } from '@/components/ListRow';
import { LocationHint } from '@/components/LocationHint';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';

const DISTANCES_KM = [5, 10, 25, 50, null];

function formatOption(distance: number | null): string {
  return distance ? t('games.filters.within', { distance }) : t('games.filters.anyDistance');
}

interface DistanceFilterChipProps {
  distanceKm: number | null;
  onChange: (distanceKm: number | null) => void;
}

export function DistanceFilterChip({
  distanceKm,
  onChange,
}: DistanceFilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="navigate-outline"
        label={distanceKm ? formatOption(distanceKm) : t('games.filters.distance')}
        isSelected={distanceKm !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('games.filters.distance')} onClose={() => setIsOpen(false)}>
          <LocationHint />
          <ListCard>
            {DISTANCES_KM.map((option) => (
              <RadioRow
                key={String(option)}
                title={formatOption(option)}
                isSelected={option === distanceKm}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

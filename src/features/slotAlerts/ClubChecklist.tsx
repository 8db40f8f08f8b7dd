import type { ReactElement } from 'react';

import type { Club } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { formatClubLocation } from '@/features/clubs/clubText';
import { useOrigin } from '@/hooks/useOrigin';
import { getLocalized } from '@/i18n';

interface ClubChecklistProps {
  clubs: Club[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ClubChecklist({ clubs, selectedIds, onChange }: ClubChecklistProps): ReactElement {
  const { origin } = useOrigin();
  return (
    <ListCard>
      {clubs.map((club) => {
        const isSelected = selectedIds.includes(club.id);
        const otherIds = selectedIds.filter((id) => id !== club.id);
        return (
          <ListRow
            key={club.id}
            role="checkbox"
            aria-checked={isSelected}
            title={getLocalized(club, 'name')}
            subtitle={formatClubLocation(club, origin)}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, club.id])}
            trailing={
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={24}
                color={isSelected ? 'primary' : 'textMuted'}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}

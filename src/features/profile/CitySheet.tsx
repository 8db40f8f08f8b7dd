import { type ReactElement, useState } from 'react';

import type { City } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { RadioRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { ListSkeleton } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { useCities } from '@/hooks/useProfile';
import { getLocalized, t } from '@/i18n';

import { searchCities } from './searchCities';

interface CitySheetProps {
  selectedId: string;
  onSelect: (cityId: string) => void;
  onClose: () => void;
}

function CityList({
  cities,
  selectedId,
  onSelect,
  onClose,
}: CitySheetProps & { cities: City[] }): ReactElement {
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('profile.noCityTitle')}
        message={t('profile.noCityMessage')}
      />
    );
  }
  return (
    <ListCard>
      {cities.map((city) => (
        <RadioRow
          key={city.id}
          title={getLocalized(city, 'name')}
          isSelected={city.id === selectedId}
          onPress={() => {
            onSelect(city.id);
            onClose();
          }}
        />
      ))}
    </ListCard>
  );
}

export function CitySheet(props: CitySheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useCities();
  return (
    <Sheet title={t('profile.homeCity')} onClose={props.onClose}>
      <TextField
        label={t('profile.searchCities')}
        placeholder={t('profile.searchCities')}
        isLabelHidden
        icon="search"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(cities) => <CityList cities={searchCities(cities, searchText)} {...props} />}
      </QueryState>
    </Sheet>
  );
}

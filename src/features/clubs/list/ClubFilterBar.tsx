import type { ReactElement } from 'react';

import { Chip, ScrollRow } from '@/components/Chip';
import { DateFilterChip } from '@/components/DateFilterChip';
import { IconButton } from '@/components/IconButton';
import { Toolbar } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { t } from '@/i18n';

import { setClubFilters, SETTINGS, useClubFilters } from './filters';
import { TimeFilterChip } from './TimeFilterChip';

const MAX_SEARCH_LENGTH = 60;

export function ClubFilterBar({ selectedDate }: { selectedDate: string | null }): ReactElement {
  const filters = useClubFilters();
  return (
    <Toolbar>
      <TextField
        label={t('clubs.search')}
        isLabelHidden
        icon="search"
        placeholder={t('clubs.search')}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={filters.searchText}
        onChangeText={(searchText) => setClubFilters({ searchText })}
        trailing={
          filters.searchText !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={t('clubs.clearSearch')}
              onPress={() => setClubFilters({ searchText: '' })}
            />
          )
        }
      />
      <ScrollRow>
        <DateFilterChip date={selectedDate} onChange={(date) => setClubFilters({ date })} />
        <TimeFilterChip filter={filters} onChange={setClubFilters} />
        {SETTINGS.map((setting) => (
          <Chip
            key={setting}
            label={t(`clubs.setting.${setting}`)}
            isSelected={filters.setting === setting}
            onPress={() =>
              setClubFilters({ setting: filters.setting === setting ? null : setting })
            }
          />
        ))}
      </ScrollRow>
    </Toolbar>
  );
}

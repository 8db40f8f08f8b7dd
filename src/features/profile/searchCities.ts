import type { City } from '@/api/generated';
import { getLocalized } from '@/i18n';

/** Drops case, punctuation and doubled letters, so "ranana" finds Ra'anana and "קרית" finds קריית. */
function normalizeCityName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\s'’׳\-־]/g, '')
    .replace(/(.)\1/g, '$1');
}

/** Matches the English and the Hebrew names, and sorts by the name in the app's language. */
export function searchCities(cities: City[], searchText: string): City[] {
  const term = normalizeCityName(searchText);
  return cities
    .filter((city) =>
      [city.name, city.nameHe].some((name) => normalizeCityName(name).includes(term)),
    )
    .sort((first, second) =>
      getLocalized(first, 'name').localeCompare(getLocalized(second, 'name')),
    );
}

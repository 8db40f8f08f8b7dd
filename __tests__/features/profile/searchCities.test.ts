import { searchCities } from '@/features/profile/searchCities';

const CITIES = [
  { id: 'raanana', name: "Ra'anana", nameHe: 'רעננה' },
  { id: 'kiryat-ono', name: 'Kiryat Ono', nameHe: 'קריית אונו' },
  { id: 'tel-aviv', name: 'Tel Aviv', nameHe: 'תל אביב' },
];

test.each([
  ['TEL-AVIV', 'tel-aviv'],
  ['תל־אביב', 'tel-aviv'],
  ['raanana', 'raanana'],
  ['קרית', 'kiryat-ono'],
])('"%s" finds %s', (searchText, expectedId) => {
  expect(searchCities(CITIES, searchText).map(({ id }) => id)).toEqual([expectedId]);
});

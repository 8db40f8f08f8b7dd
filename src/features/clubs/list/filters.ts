import type { Club, Coordinates, SlotDuration } from '@/api/generated';
import { createAccountStore } from '@/stores/createAccountStore';
import { getDistanceKm } from '@/utils/distance';
import { addDays, getLocalDate } from '@/utils/time';

import { DEFAULT_DURATION_MIN } from '../DurationControl';
import { getMinuteOfDay, isSameWindow, type TimeWindow, WHOLE_DAY } from '../timeWindow';

export const SETTINGS = ['indoor', 'outdoor'] as const;

export interface TimeFilter {
  window: TimeWindow;
  durationMin: SlotDuration;
}

export interface ClubFilters extends TimeFilter {
  searchText: string;
  setting: (typeof SETTINGS)[number] | null;
  date: string | null;
}

export const NO_TIME_FILTER: TimeFilter = { window: WHOLE_DAY, durationMin: DEFAULT_DURATION_MIN };
const NO_FILTERS: ClubFilters = { ...NO_TIME_FILTER, searchText: '', setting: null, date: null };
/** Punctuation, accents, Hebrew vowel points and direction marks. */
const IGNORED_CHARACTERS = /[\p{P}\p{M}\p{Cf}]/gu;

export const useClubFilters = createAccountStore(NO_FILTERS);

export function setClubFilters(changes: Partial<ClubFilters>): void {
  useClubFilters.setState(changes);
}

export function clearClubFilters(): void {
  setClubFilters(NO_FILTERS);
}

export function hasTimeFilter({ window, durationMin }: TimeFilter): boolean {
  return !isSameWindow(window, WHOLE_DAY) || durationMin !== DEFAULT_DURATION_MIN;
}

/** Returns today, or tomorrow once it is too late for a game in the window. */
export function getDefaultDate({ window, durationMin }: TimeFilter, now: number): string {
  const latestStartMin = Math.min(window.toMin, WHOLE_DAY.toMin - durationMin);
  return addDays(getLocalDate(now), getMinuteOfDay(now) < latestStartMin ? 0 : 1);
}

function normalizeText(text: string): string {
  return text.normalize('NFD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Each word must occur in the club's name or city, in either language. */
export function filterClubs(
  clubs: Club[],
  { searchText, setting }: Pick<ClubFilters, 'searchText' | 'setting'>,
): Club[] {
  const words = searchText.split(/[\s־-]+/).map(normalizeText);
  return clubs.filter((club) => {
    if (setting && club.indoor !== (setting === 'indoor')) return false;
    const clubText = normalizeText([club.name, club.nameHe, club.city, club.cityHe].join(' '));
    return words.every((word) => clubText.includes(word));
  });
}

export function sortByDistance(clubs: Club[], origin: Coordinates | undefined): Club[] {
  if (!origin) return clubs;
  return [...clubs].sort(
    (first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second),
  );
}

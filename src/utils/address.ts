import type { ClubSummary } from '@/api/generated';
import { getLocalized } from '@/i18n';

export function formatClubAddress(club: ClubSummary): string {
  return `${getLocalized(club, 'address')}, ${getLocalized(club, 'city')}`;
}

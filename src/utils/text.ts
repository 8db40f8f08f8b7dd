import type { PlayerSummary } from '@/api/generated';
import { t } from '@/i18n';

/** Keeps a score, range, phone number or amount left to right inside Hebrew text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Stops a name in either script from reordering the text around it. */
export function isolateName(name: string): string {
  return `\u2068${name}\u2069`;
}

export function isIsolatedName(text: string): boolean {
  return /^\u2068[^\u2069]*\u2069$/.test(text);
}

export function containsHebrew(text: string): boolean {
  return /[\u05d0-\u05ea]/.test(text);
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns "Omer, Dana and Eli". */
export function joinNames(names: string[]): string {
  const last = names.at(-1) ?? '';
  if (names.length < 2) return last;
  const key = containsHebrew(last) ? 'common.namePair.hebrew' : 'common.namePair.latin';
  return t(key, { first: names.slice(0, -1).join(', '), last });
}

type NamedPlayer = Pick<PlayerSummary, 'displayName'>;

export function formatFullName({ displayName }: NamedPlayer): string {
  return isolateName(displayName || t('common.formerPlayer'));
}

export function formatFirstName({ displayName }: NamedPlayer): string {
  return isolateName(displayName.split(' ')[0] || t('common.formerPlayer'));
}

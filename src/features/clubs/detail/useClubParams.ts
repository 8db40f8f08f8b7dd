import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

import { zSlotDuration } from '@/api/generated/zod.gen';
import { useServerTime } from '@/hooks/useServerTime';
import { getLocalDate } from '@/utils/time';

import { DEFAULT_DURATION_MIN } from '../DurationControl';

export const SECTIONS = ['courts', 'games', 'activities', 'about'] as const;

const paramsSchema = z.object({
  id: z.string(),
  section: z.enum(SECTIONS).catch('courts'),
  date: z.iso.date().catch(''),
  durationMin: z.coerce.number().pipe(zSlotDuration).catch(DEFAULT_DURATION_MIN),
  fromMin: z.coerce.number().catch(0),
});

export type ClubParams = z.infer<typeof paramsSchema>;

/** The route holds the screen's state. An invalid value or a past date gives the default. */
export function useClubParams(): ClubParams {
  const params = paramsSchema.parse(useLocalSearchParams());
  const today = getLocalDate(useServerTime());
  return { ...params, date: params.date < today ? today : params.date };
}

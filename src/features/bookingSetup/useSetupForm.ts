import { useForm, useWatch } from 'react-hook-form';

import type { BookingRequest, SlotQuote, Visibility } from '@/api/generated';
import { useProfile } from '@/hooks/useProfile';
import { type BookingDraft, setBookingDraft, useBookingDraftStore } from '@/stores/bookingDraft';
import { FULL_LEVEL_RANGE, getDefaultLevelRange, type LevelRange } from '@/utils/levels';

import { type PickedInvitee, pickPhone, pickPlayer } from './invitees';

export const PLAYER_COUNTS = [2, 4] as const;

export interface SetupValues {
  playerCount: (typeof PLAYER_COUNTS)[number];
  /** Can exceed the seats, so that switching to 2 players and back loses nobody. */
  invitees: PickedInvitee[];
  visibility: Visibility;
  levelRange: LevelRange;
}

/** Until the user sets `levelRange`, it follows their profile, which may still be loading. */
type FieldValues = Omit<SetupValues, 'levelRange'> & { levelRange?: LevelRange };

export interface SetupForm {
  values: SetupValues;
  updateValues: (changes: Partial<SetupValues>) => void;
}

function readDraft(draft: BookingDraft | null): FieldValues {
  if (!draft) return { playerCount: 4, invitees: [], visibility: 'private' };
  const { playerCount = 4, invitees, phoneInvitees = [], visibility, levelRange } = draft;
  return {
    playerCount,
    invitees: [...invitees.map(pickPlayer), ...phoneInvitees.map(pickPhone)],
    visibility,
    levelRange,
  };
}

function buildDraft({ invitees, ...settings }: FieldValues): BookingDraft | null {
  if (invitees.length === 0 && settings.visibility === 'private') return null;
  return {
    ...settings,
    invitees: invitees.flatMap(({ player }) => player ?? []),
    phoneInvitees: invitees.flatMap(({ invitee }) => ('phone' in invitee ? invitee : [])),
  };
}

export function getSeatedInvitees({ invitees, playerCount }: SetupValues): PickedInvitee[] {
  return invitees.slice(0, playerCount - 1);
}

export function buildBookingRequest(values: SetupValues, { slot }: SlotQuote): BookingRequest {
  return {
    slotId: slot.id,
    expectedPriceAgorot: slot.priceAgorot,
    playerCount: values.playerCount,
    invitees: getSeatedInvitees(values).map(({ invitee }) => invitee),
    visibility: values.visibility,
    ...(values.visibility === 'open' && values.levelRange),
  };
}

/** Starts from the booking draft and keeps it current, so the choices carry over to another slot. */
export function useSetupForm(): SetupForm {
  const { data: profile } = useProfile();
  const { control, getValues, reset } = useForm({
    defaultValues: readDraft(useBookingDraftStore.getState().draft),
  });
  const [playerCount, invitees, visibility, levelRange] = useWatch({
    control,
    name: ['playerCount', 'invitees', 'visibility', 'levelRange'],
  });
  const defaultLevelRange = profile ? getDefaultLevelRange(profile.level) : FULL_LEVEL_RANGE;
  return {
    values: { playerCount, invitees, visibility, levelRange: levelRange ?? defaultLevelRange },
    updateValues(changes) {
      const fieldValues = { ...getValues(), ...changes };
      reset(fieldValues);
      setBookingDraft(buildDraft(fieldValues));
    },
  };
}

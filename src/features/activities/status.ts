import type { Activity } from '@/api/generated';
import { useProfile } from '@/hooks/useProfile';
import { useServerTime } from '@/hooks/useServerTime';
import { isLevelInRange } from '@/utils/levels';

/** What an activity means to the user right now. */
export type ActivityStatus =
  | 'cancelled'
  | 'ended'
  | 'registered'
  | 'pending'
  | 'inProgress'
  | 'closed'
  | 'full'
  | 'levelMismatch'
  | 'open';

function getActivityStatus(activity: Activity, now: number, level?: number): ActivityStatus {
  if (activity.state === 'cancelled') return 'cancelled';
  if (now >= Date.parse(activity.end)) return 'ended';
  if (activity.registration?.state === 'paid') return 'registered';
  if (activity.registration?.state === 'pending') return 'pending';
  if (now >= Date.parse(activity.start)) return 'inProgress';
  if (activity.state === 'drawn' || now >= Date.parse(activity.registrationDeadline))
    return 'closed';
  if (activity.registeredCount >= activity.capacity) return 'full';
  if (level && !isLevelInRange(level, activity)) return 'levelMismatch';
  return 'open';
}

export function useActivityStatus(activity: Activity): ActivityStatus {
  return getActivityStatus(activity, useServerTime(), useProfile().data?.level);
}

/** True while players can register, cancel and choose a partner. */
export function useIsRegistrationOpen(activity: Activity): boolean {
  const now = useServerTime();
  return activity.state === 'scheduled' && now < Date.parse(activity.registrationDeadline);
}

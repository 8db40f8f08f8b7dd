import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarWriter } from '@/services/interfaces';

/** The system's event editor needs no permission on Android, or from iOS 17 on. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendar: CalendarWriter = {
  async addEvent({ title, location, start, end }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: start,
      endDate: end,
    });
    // Android reports `done` as soon as its calendar app opens.
    if (action === 'done') return 'unconfirmed';
    return action === 'saved' ? 'saved' : 'cancelled';
  },
};

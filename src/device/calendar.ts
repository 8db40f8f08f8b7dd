import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { CalendarWriter } from '@/services/interfaces';

export const calendar: CalendarWriter = {
  async addEvent({ title, location, start, end }) {
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: start,
      endDate: end,
    });
    if (action === 'done') return 'unconfirmed';
    return action === 'saved' ? 'saved' : 'cancelled';
  },
};

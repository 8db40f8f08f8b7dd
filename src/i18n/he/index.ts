import { activities } from './activities';
import { auth } from './auth';
import { bookingChanges } from './bookingChanges';
import { bookingDetail } from './bookingDetail';
import { bookingSetup } from './bookingSetup';
import { calendar } from './calendar';
import { chat } from './chat';
import { clips } from './clips';
import { clubs } from './clubs';
import { common } from './common';
import { games } from './games';
import { home } from './home';
import { invitation } from './invitation';
import { map } from './map';
import { moderation } from './moderation';
import { myBookings } from './myBookings';
import { notifications } from './notifications';
import { partners } from './partners';
import { payment } from './payment';
import { paymentHistory } from './paymentHistory';
import { profile } from './profile';
import { rebooking } from './rebooking';
import { results } from './results';
import { settings } from './settings';
import { slotAlerts } from './slotAlerts';
import { stats } from './stats';
import { tournaments } from './tournaments';

export const he = {
  activities,
  auth,
  bookingChanges,
  bookingDetail,
  bookingSetup,
  calendar,
  chat,
  clips,
  clubs,
  common,
  games,
  home,
  invitation,
  map,
  moderation,
  myBookings,
  notifications,
  partners,
  payment,
  paymentHistory,
  profile,
  rebooking,
  results,
  settings,
  slotAlerts,
  stats,
  tournaments,
  /** Messages by the API's error code. */
  errors: {
    ...common.errors,
    ...activities.errors,
    ...auth.errors,
    ...bookingChanges.errors,
    ...chat.errors,
    ...clips.errors,
    ...notifications.errors,
    ...results.errors,
    ...settings.errors,
    ...slotAlerts.errors,
    ...tournaments.errors,
  },
};

import { JON_NUMBER, MAYA_NUMBER } from '../../mobile/test/builders';

export const CANCEL_WINDOW_MS = 20_000;
/** The cancel window and the fake radio's response time. */
export const ALERT_SENT_MS = CANCEL_WINDOW_MS + 200;
export const FOLLOW_UPS_SENT_MS = 25_000;

export const CONTACT_NUMBERS = [MAYA_NUMBER, JON_NUMBER];
export const RECIPIENT_NUMBERS = ['911', ...CONTACT_NUMBERS];

export const EXPECTED_ALERT_TEXT =
  'Automatic crash alert. Driver: Dana Reyes, vehicle Blue Kia EV6 7ABC123. ' +
  'Location 37.42210,-122.08410 (+/-8 m) 1200 Shoreline Blvd. Time 14:32.';

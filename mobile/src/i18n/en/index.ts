import { alert } from './alert';
import { call } from './call';
import { checks } from './checks';
import { common } from './common';
import { connection } from './connection';
import { contacts } from './contacts';
import { home } from './home';
import { incidents } from './incidents';
import { messages } from './messages';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { pairing } from './pairing';
import { profile } from './profile';
import { settings } from './settings';
import { system } from './system';
import { validation } from './validation';

export const en = {
  alert,
  call,
  checks,
  common,
  connection,
  contacts,
  home,
  incidents,
  messages,
  notifications,
  onboarding,
  pairing,
  profile,
  settings,
  system,
  validation,
};

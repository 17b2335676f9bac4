import auth from './auth.json';
import availability from './availability.json';
import booking from './booking.json';
import calls from './calls.json';
import common from './common.json';
import consultations from './consultations.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import domain from './domain.json';
import encryption from './encryption.json';
import errors from './errors.json';
import home from './home.json';
import lawyerDirectory from './lawyerDirectory.json';
import messaging from './messaging.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import payments from './payments.json';
import profile from './profile.json';
import settings from './settings.json';
import triage from './triage.json';
import verification from './verification.json';

export const tr = {
  auth,
  availability,
  booking,
  calls,
  common,
  consultations,
  dashboard,
  documents,
  domain,
  encryption,
  errors,
  home,
  lawyerDirectory,
  messaging,
  navigation,
  notifications,
  payments,
  profile,
  settings,
  triage,
  verification,
};

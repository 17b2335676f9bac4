import {
  isValidPhoneNumber,
  parsePhoneNumberWithError,
} from 'libphonenumber-js';

const DEFAULT_PHONE_REGION = 'TR';
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function isEmail(emailOrPhone) {
  return emailOrPhone.includes('@');
}

/** Returns the server's error code for a mistyped address, or null when it is well formed. */
export function getContactErrorCode(text) {
  if (/[\p{L}@]/u.test(text)) {
    return EMAIL_PATTERN.test(text) ? null : 'email_invalid';
  }
  return isValidPhoneNumber(text.replace(/[^\d+]/g, ''), DEFAULT_PHONE_REGION)
    ? null
    : 'phone_invalid';
}

/** Formats an address from the server for display: "+90 532 123 45 67". */
export function formatContact(emailOrPhone) {
  return isEmail(emailOrPhone)
    ? emailOrPhone
    : parsePhoneNumberWithError(emailOrPhone).formatInternational();
}

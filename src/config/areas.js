/** Legal area identifiers, in display order. */
export const AREAS = [
  'criminal',
  'family',
  'labour',
  'enforcement',
  'tenancy',
  'commercial',
  'inheritance',
  'immigration',
  'consumer',
  'tax',
];

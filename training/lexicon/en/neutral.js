/** Terms with no weight: common words that identify the language, and look-alikes of weighted terms. */
export const neutral = `
  a$, about, advice, against her will$, against his will$, against my will$, am$, an$, and, are$,
  as$, at$, attorney, bad job, battery died, be$, been, business day, business hours, but, by,
  by default, can$, car died, cardiac arrest, cat died, coping, could, court, credit card number,
  data collection, did, direct deposit, do$, does, dog died, engine died, european union,
  feel guilty, felt guilty, flat fee, flat out, flat rate, flat screen, flat tire, flat tyre, for,
  free will$, from, garbage collection, get, good job, got, had, has$, have, he$, hello, help, her$,
  hi$, him, his, how, i suspect, i$, ice cream, if, im$, in charge, in$, is$, it$, job site, law,
  lawyer, legal, me$, my, need, no$, none of my business, not$, of, on$, or$, our, paint job,
  phone died, pleas, please, question, real estate, she$, should, solicitor, soviet union, tax id,
  thanks, that, the, their, them, they, this, to$, united, us$, visa card, visa debit,
  visa gift card, want, was$, we$, were, western union, what, when, where, which, who, why, will$,
  with, would, you, your
`;

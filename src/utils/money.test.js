import * as fc from 'fast-check';

import {
  formatAmountInput,
  isAmountAmbiguous,
  parseAmountKurus,
} from './money';

describe('parseAmountKurus', () => {
  it.each([
    ['1500', 'tr', 150000],
    ['1.500', 'tr', 150000],
    ['1.500,00', 'tr', 150000],
    ['1.500 TL', 'tr', 150000],
    ['₺1.500', 'tr', 150000],
    [' 1 500 LİRA ', 'tr', 150000],
    ['1.500,50', 'tr', 150050],
    ['1500.50', 'tr', 150050],
    ['1500,5', 'tr', 150050],
    ['1,500.50', 'tr', 150050],
    ['1,500', 'en', 150000],
    ['1500.00', 'en', 150000],
    ['1,500 TRY', 'en', 150000],
    ['19.99', 'en', 1999],
  ])('parses %j in %s as %i', (text, language, expectedKurus) => {
    expect(parseAmountKurus(text, language)).toBe(expectedKurus);
  });

  it.each([
    ['1,500', 'tr'],
    ['1.500', 'en'],
  ])('refuses %j in %s as ambiguous', (text, language) => {
    expect(parseAmountKurus(text, language)).toBeNull();
    expect(isAmountAmbiguous(text, language)).toBe(true);
  });

  it.each([
    '',
    '-5',
    'abc',
    '1e3',
    '$15',
    '1.50.0',
    '1.500.50',
    '0.500',
    '9'.repeat(20),
  ])('returns null for %j', text => {
    expect(parseAmountKurus(text, 'tr')).toBeNull();
  });

  it('inverts formatAmountInput', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom('tr', 'en'),
        (amountKurus, language) => {
          const text = formatAmountInput(amountKurus, language);
          expect(parseAmountKurus(text, language)).toBe(amountKurus);
        },
      ),
      { seed: 1 },
    );
  });
});

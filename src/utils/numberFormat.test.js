import { formatAmountKurus, formatSizeBytes } from './numberFormat';

describe('formatAmountKurus', () => {
  it.each([
    [150000, 'en', '1,500 TRY'],
    [150000, 'tr', '1.500 TL'],
    [150050, 'en', '1,500.50 TRY'],
    [150005, 'tr', '1.500,05 TL'],
    [123456700, 'tr', '1.234.567 TL'],
    [0, 'en', '0 TRY'],
  ])('formats %d kuruş in %s as %s', (amountKurus, language, expected) => {
    expect(formatAmountKurus(amountKurus, language)).toBe(expected);
  });
});

describe('formatSizeBytes', () => {
  it.each([
    [1, 'en', '1 KB'],
    [1_258_291, 'en', '1.2 MB'],
    [1_258_291, 'tr', '1,2 MB'],
  ])('formats %d bytes in %s as %s', (sizeBytes, language, expected) => {
    expect(formatSizeBytes(sizeBytes, language)).toBe(expected);
  });
});

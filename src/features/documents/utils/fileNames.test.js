import * as fc from 'fast-check';

import { sanitizeFileName } from './fileNames';

describe('sanitizeFileName', () => {
  it.each([
    ['İhtarname şubat ığüöç.pdf', 'İhtarname şubat ığüöç.pdf'],
    ['2024/153 Esas.pdf', '2024-153 Esas.pdf'],
    ['../../lease.pdf', '-..-lease.pdf'],
    ['..', 'document'],
    ['.pdf', 'document.pdf'],
    ['lease\u202Efdp.exe', 'lease-fdp.exe'],
    [`${'ş'.repeat(300)}.pdf`, `${'ş'.repeat(98)}.pdf`],
  ])('converts %j', (name, expectedName) => {
    expect(sanitizeFileName(name)).toBe(expectedName);
  });

  it('returns one path segment for any name', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'./\\ aş\0\n') }),
        name => {
          expect(sanitizeFileName(name)).toMatch(/^[^./\\\0][^/\\\0]*$/);
        },
      ),
      { seed: 1 },
    );
  });
});

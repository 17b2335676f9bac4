import { base64 } from '@scure/base';
import * as fc from 'fast-check';

import { encodeRecoveryCode, parseRecoveryCode } from './recoveryCode';
import { vectors } from '../../test/crypto/vectors';

const CODE = vectors.recoveryCode;
const WORDS = CODE.split(' ');
const SECRET = base64.decode(vectors.backups.code.secret);

it.each([
  ['plain words', CODE],
  ['capitals', CODE.toUpperCase()],
  ['Turkish capitals', CODE.toLocaleUpperCase('tr')],
  ['a dotless i', CODE.replaceAll('i', 'ı')],
  [
    'a leading space, line breaks and a trailing newline',
    ` ${WORDS.join('\r\n')}\n`,
  ],
  ['double and non-breaking spaces', WORDS.join(' \u00a0')],
  ['commas', WORDS.join(',')],
  [
    'a number before each word',
    WORDS.map((word, index) => `${index + 1}. ${word}`).join('\n'),
  ],
  [
    'numbers without a separator',
    WORDS.map((word, index) => `${index + 1}${word}`).join(''),
  ],
])('accepts %s', (_, text) => {
  expect(parseRecoveryCode(text)).toEqual(SECRET);
});

it('round-trips any secret', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), secret => {
      expect(parseRecoveryCode(encodeRecoveryCode(secret).join(' '))).toEqual(
        secret,
      );
    }),
    { seed: 1 },
  );
});

it('names the position of a misspelled word, but not the word', () => {
  expect(() => parseRecoveryCode(CODE.replace('sausage', 'sausege'))).toThrow(
    expect.objectContaining({
      code: 'unknown_word',
      position: 6,
      message: 'The word at position 6 is not in the word list',
    }),
  );
});

it.each([0, 12, 23, 25])('refuses %i words', wordCount => {
  expect(() => parseRecoveryCode('legal '.repeat(wordCount))).toThrow(
    expect.objectContaining({ code: 'wrong_word_count', wordCount }),
  );
});

it('refuses swapped words', () => {
  expect(() =>
    parseRecoveryCode(CODE.replace('legal winner', 'winner legal')),
  ).toThrow(expect.objectContaining({ code: 'wrong_checksum' }));
});

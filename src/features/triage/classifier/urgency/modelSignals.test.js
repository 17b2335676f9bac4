import { applyRules } from './findings';
import { findModelSignals } from './modelSignals';
import { quoteMention } from './sentences';

const NOW = new Date('2027-02-01T10:00:00+03:00');
const findSignals = text => findModelSignals(applyRules(text, NOW));

it.each([
  ['urgent', 'The judge sent my nephew to Silivri pending trial'],
  ['urgent', 'Her akşam içip el kaldırıyor, bugün dudağımı patlattı'],
  ['notice', 'The ministry has opened a file on our clinic'],
  ['deadline', 'The time to apply for reinstatement lapses in 5 days'],
])('finds a signal of kind %s in: %s', (expected, text) => {
  expect(findSignals(text).map(({ kind }) => kind)).toContain(expected);
});

it.each([
  'My business partner is hiding the books from me',
  'No payment order has come, I only want to restructure my card debt',
  'Henüz dava açılmadı',
  'Geçen salı duruşma oldu',
])('finds no signal in: %s', text => {
  expect(findSignals(text)).toEqual([]);
});

it('quotes the passage of an unpunctuated text that holds the signal', () => {
  const [{ mention }] = findSignals(
    'we have been married for six years and we rent a small flat near the school where I teach maths and everyone ' +
      'there likes him but last night he put his hands round my neck and choked me until I passed out',
  );

  expect(quoteMention(mention)).toMatch(/^(?!we have).*choked me/);
});

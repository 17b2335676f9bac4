import { markNegatedWords } from './negation';

it.each([
  ['he was not arrested', 'he was not !arrested'],
  ['no letter came, police took him', 'no !letter !came police took him'],
  ['bana henuz bir tebligat gelmedi', 'bana !henuz !bir !tebligat !gelmedi'],
  ['siddet yok ama korkuyorum', '!siddet !yok korkuyorum'],
])('marks the negated words of: %s', (text, expected) => {
  expect(markNegatedWords(text).join(' ')).toBe(expected);
});

import { selectEventRules } from './eventRules.js';
import { joinPatterns } from './patterns.js';
import { findMentions, getSurroundingText } from './sentences.js';

// Only words that continue the negation may follow it: "did not know he was arrested" is no negation.
const NEGATION_BEFORE =
  /\b(?:no|not|never|nobody|no one|noone|neither|nor|without|(?:was|were|is|are|has|have|had|did|does|do)nt) (?:(?:was|were|is|has|have|had|been|be|being|get|got|gotten|received?|made?|under|any|an?|the|ever|yet|even|actually|formally|officially|of us|\w+ or) )*$/;
const HYPOTHESIS_BEFORE =
  /\b(?:(?:can|could|would|will|might) (?:i|we|he|she|you|they|someone|a person) (?:\w+ )?(?:be|get)|(?:could|would|might) (?:be|get)|if (?:i|we|he|she|you|someone|a person) (?:ever )?(?:gets?|were)(?: ever)?|^(?:suppose|supposing|hypothetically|farz edelim|diyelim ki)(?: \w+)?|avoid (?:being|getting)|used to) $/;

// Turkish negates a verb with -ma/-me, and a noun with a following "yok" or "değil".
const NEGATION_AFTER =
  /^\w*(?: (?:falan|filan|da|de|henuz|hic|daha|karari|durumu|islemi|(?:veya|ya da) \w+))*(?: (?:yok(?:tu|tur)?\b|degil|soz konusu degil)| (?:al|alin|ol|gel|edil|et|kal|cik|yapil|yasan|veril|ulas|gonderil|gonder|bulun)m(?:[ae](?:di|mis|makta)|[iu]yor))/;
const NEGATED_VERB = /m(?:[ae](?:di|mis|z\b)|[iu]yor)\w*$/;
const HYPOTHESIS_AFTER =
  /^\w*(?: (?:al|gel|cik|edil|ol)\w*)?(?<=[aeiu]r) ?m[iu](?!s)|^\w*(?: (?:alin|edil)\w*)?(?<=[ln][iu]rs[ae][mk])\b/;
// "Can güvenliğim yok" and "bırakmıyorlar" are negative in form, and report an event.
const NEGATIVE_FORM_EVENT = /^can guvenli|\b(?:birak|sal)(?:il)?m/;

/** Wordings in which the words of an event mean something else. EVENT stands for the match. */
const OTHER_MEANING = joinPatterns([
  /what (?:is|are) (?:an? )?EVENT|EVENT\w* (?:nedir|ne demek)|(?:can|could) EVENT (?:you|someone)|used to EVENT/,
  /(?:money|funds|deposit|parcel|package|goods|shipment|car) (?:(?:is|are|was|were|got|has|been|being) )+EVENT|EVENT (?:my|our|the) (?:parcel|package|goods|shipment)/,
  /(?:isim|param|hakkim) EVENT|EVENT (?:gardiyan|memur|calisiyor|gorev)/,
]);

const YEARS_AGO = joinPatterns([
  /(?:years?|yrs?|decades?) (?:ago|back)|last year|as a (?:teen|kid|minor|juvenile)|when i was (?:\d\d|young|a )/,
  /(?:yil|sene)(?:lar|ler)? (?:once|evvel)|gecen (?:yil|sene)|yasindayken|cocukken|gencken/,
]);
const YEAR = /\b(?:in (\d{4})\b|(\d{4}) ?(?:[dt][ae]\b|yilinda|senesinde))/;
const STILL_CURRENT = joinPatterns([
  /still|since|again|now\b|today|tonight|yesterday|last (?:night|week)|this (?:morning|week)|(?:hours?|days?) ago/,
  /hala|halen|beri|yine|tekrar|simdi|su ?an|bugun|dun\b|bu (?:sabah|gece|aksam|hafta)|(?:gun|saat) once|(?!istiyor)\w+yor/,
]);
// Directly after the event, since a later conclusion may be that of another case.
const CONCLUSION_AFTER =
  /^\w*(?: \w+)?,? (?:but the (?:case|charges?) (?:was|were) (?:dismissed|dropped)|(?:ve |ama )?(?:beraat (?:ettim|aldim)|takipsizlik (?:cikti|verildi)))/;
const DATE_CONTEXT_WORD_COUNT = 7;
const CUE_CONTEXT_WORD_COUNT = 8;

function hasCues(mention, cues) {
  const context = getSurroundingText(mention, CUE_CONTEXT_WORD_COUNT);
  return cues.every(cue => cue.test(context));
}

function hasOtherMeaning({ before, after }) {
  return OTHER_MEANING.test(`${before}EVENT${after}`);
}

function isNegated({ text, before, after }) {
  const lastWord = text.split(' ').at(-1) + after.match(/^\w*/)[0];
  return (
    !NEGATIVE_FORM_EVENT.test(text) &&
    (NEGATION_BEFORE.test(before) ||
      NEGATION_AFTER.test(after) ||
      NEGATED_VERB.test(lastWord))
  );
}

function isHypothetical({ text, before, after }) {
  return (
    HYPOTHESIS_BEFORE.test(before) ||
    HYPOTHESIS_AFTER.test(text.split(' ').at(-1) + after)
  );
}

function isLongPast(mention, today) {
  const context = getSurroundingText(mention, DATE_CONTEXT_WORD_COUNT);
  const [, englishYear, turkishYear] = context.match(YEAR) ?? [];
  const isOldYear = Number(englishYear ?? turkishYear) < today.year - 1;
  return (
    (isOldYear || YEARS_AGO.test(context)) &&
    !STILL_CURRENT.test(context + mention.after)
  );
}

/** The end of one case does not end a detention or a danger. */
function isConcluded({ after }, urgency) {
  return urgency === 'medium' && CONCLUSION_AFTER.test(after);
}

function isCurrentFact(mention, urgency, today) {
  return !(
    isConcluded(mention, urgency) ||
    hasOtherMeaning(mention) ||
    isNegated(mention) ||
    isHypothetical(mention) ||
    isLongPast(mention, today)
  );
}

/** @returns {import('./findings.js').Finding[]} Each arrest, danger, notice or lawsuit that `sentences` name. */
export function findEvents(sentences, today) {
  return selectEventRules(sentences).flatMap(
    ({ urgency, pattern, object, cues }) =>
      sentences
        .flatMap(sentence => findMentions(sentence, pattern))
        .filter(
          mention =>
            (object?.test(mention.text) ?? true) && hasCues(mention, cues),
        )
        .map(mention => ({
          urgency,
          mention,
          isConfirmed: isCurrentFact(mention, urgency, today),
        })),
  );
}

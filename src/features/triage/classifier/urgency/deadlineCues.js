// Decides from its context whether a time expression is a deadline. Patterns match normalized text.
import { joinPatterns } from './patterns.js';
import { getSurroundingText } from './sentences.js';

const PROCEEDINGS = [
  /deadline|due\b|last day|time limit|expir|runs? out|ends\b|(?:is|are) up\b|closes\b|cut ?off|hearing|court|judge|magistrate|trial|tribunal|arraign|sentencing|mediation|disciplinary|deposition|auction|sale\b|interview|bailiff|sheriff|evict|foreclos|reposses|deport/,
  /son (?:gun|tarih|odeme|basvuru)|sure(?:m|si|miz)?\b|muhlet|vade|dol(?:uyor|acak)|bit(?:iyor|ecek)|sona er|durusma|mahkeme|hakim|savci|celse|dava|kesif|arabulucu|uzlas|ihale|satis|acik artirma|ifade|haci?z|tahliye|mulakat|itiraz|en gec/,
];
const OBLIGATIONS = [
  /must|(?:have|has|need|needs|got|supposed|required|ordered|asked|expected) to|(?:told|wants?|telling|asking|asked|ordered) (?:me|us|my|our|it|the|an?)\b|demand|or else|otherwise|unless|or (?:he|she|they|i|we)(?:ll| will| would)?\b|if (?:i|we) (?:dont|do not)/,
  /respond|response|reply|answer|appeal|object|pay\b|sign\b|submit|file\b|appear\b|attend|report to|testify|statement|vacate|leave\b|(?:move|be|get|me|us) out|notice|scheduled|appointment|meeting|seiz|reposses|garnish|(?:cut|shut)\w* off|locks|coming|going to|(?<!\b(?:a|my|the|his|her) )will\b/,
  /gerek|lazim|zorunda|mecbur|\w+m[ae]li(?:y|s|\b)|ist(?:iyor|edi|en|emis)|aksi (?:halde|takdirde)|yoksa|\w+m[ae]zs[ae]|cevap|savunma|temyiz|istinaf|dilekce|basvur/,
  /ode(?:me|yin|n|\b)|yatir|imzala|bosalt|cik(?:in|mam|\b)|terk e|teslim e[td]|randevu|toplanti|cagir|cagr|\w+[ae]c[ae][kg]/,
];
const TIME_LIMIT_CUE =
  /\b(?:deadline|limit|appeal|object|visa|permit|sure(?:m|si\w*|miz)?\b|zaman ?asimi|itiraz|istinaf|temyiz|vize|ikamet)/;
const PROCEEDING_CUE = joinPatterns(PROCEEDINGS);
const ANY_CUE = joinPatterns([...PROCEEDINGS, ...OBLIGATIONS]);

const LIMIT_BEFORE =
  /\b(?:by|until|till?|before|no later than|due|en gec) (?:(?<=due )on |the |this |next |bu )*$/;
const LIMIT_AFTER =
  /^\w*(?: \w+){0,2}(?<=[ae]) (?:kadar|dek)\b|^\w(?:d[ae]n)? once (?:\w+ ){0,3}\w+m[ae](?:liyi[mz]|m (?:lazim|gerek))/;

const CLAUSE_BOUNDARY =
  /[,.:] |\b(?:and|but|so|that|because|saying|says|said|which|ve|ama|fakat|ancak|cunku)\b/;
const PAST_OR_HABIT_BEFORE =
  /\b(?:last|past|since|every|each|other|gecen|gectigimiz)(?: (?:week|year|hafta|ay|yil|sene))?(?: on)? $/;
const PAST_OR_HABIT_AFTER =
  /^\w* (?:beri|bu yana|(?:of )?(?:last|each|every) (?:week|month|year))/;
const ENGLISH_PAST_VERB =
  /\b(?:was|were|had|did|didnt|got|went|came|took|sent|bought|broke|left|quit|paid|found|met|lost|told|said|gave|saw|wrote|(?!need|proceed)\w{2,}ed)\b/;
const ENGLISH_PENDING =
  /\b(?:is|are|am|have|has|gets|will|must|due|coming|demanded|requested|wanted|(?<!had )an? (?:\w+ )?(?:hearing|court date|deadline)|(?:scheduled|set|listed|moved|postponed|adjourned|summoned|ordered|asked|told|called|invited|supposed) (?:\w+ )?(?:for|to)|for $|to (?:appear|attend|come|pay|leave|respond|be|give|move|get|vacate|sign))/;
const TURKISH_FIRST_VERB =
  /\b(?:(?<past>(?!kredi|simdi|kendi|yedi|saati|toplanti|kesinti|garanti|sikinti|gozalti|alti|aidati|fiyati|\w*(?:ucreti|senedi|tespiti|daveti|tazminati|avukati|karti|kagidi|kilidi|kaydi|kontrati|sirketi|taksiti|tebligati|heyeti))\w{2,}(?:[dt][iu]|(?<!(?:yor|c[ae]k)(?:l[ae]r)?|[iu]rl[ae]r|m[ae]liy|lazim|gerek|var)m[iu]s)(?:m|k|l[ae]r|t[iu]m?)?)|var|gerek\w*|lazim|son gun\w*|\w+(?:yor|[ae]c[ae][kg]|m[ae]m[iu]|m[ae]zs[ae])\w*)\b/;
const TURKISH_DEMAND_VERB =
  /^(?:de[dmn]|iste|soyle|ertele|cagi?r|veril|verdi|vermis|tani|bildir|yaz|belirlen|kaldi|atil|birakil)/;
// "Çarşambaya alındı": a past verb that moves an appointment to a day in the dative.
const TURKISH_RESCHEDULING =
  /^(?:\w+ )?\w+(?:y[ae]|n[ae]) (?:alin|cekil)[dm](?<!gozaltina \w+)/;
const NEARBY_WORD_COUNT = 5;

function isEnglishPastClause({ before, after }) {
  const clauseBefore = before.split(CLAUSE_BOUNDARY).at(-1);
  // "On Friday I was fired": a fronted expression takes the tense of what follows.
  const clause = /^\s*(?:on |just )?$/.test(clauseBefore)
    ? after.replace(/^,/, '').split(CLAUSE_BOUNDARY)[0]
    : clauseBefore;
  return ENGLISH_PAST_VERB.test(clause) && !ENGLISH_PENDING.test(clause);
}

/** The first verb after the expression gives its tense, unless that verb only reports a demand. */
function isTurkishPastClause({ text, after }) {
  if (TURKISH_RESCHEDULING.test(text + after)) {
    return false;
  }
  const pastVerb = after.match(TURKISH_FIRST_VERB)?.groups.past;
  return Boolean(pastVerb) && !TURKISH_DEMAND_VERB.test(pastVerb);
}

function isMarkedPastOrHabitual({ before, after }) {
  return PAST_OR_HABIT_BEFORE.test(before) || PAST_OR_HABIT_AFTER.test(after);
}

/** Whether `mention` is worded as a limit: "by Friday", "cumaya kadar". */
export function isLimit(mention) {
  return (
    (LIMIT_BEFORE.test(mention.before) ||
      LIMIT_AFTER.test(mention.text.at(-1) + mention.after)) &&
    !isMarkedPastOrHabitual(mention)
  );
}

export function isPast(mention) {
  return (
    isMarkedPastOrHabitual(mention) ||
    isEnglishPastClause(mention) ||
    isTurkishPastClause(mention)
  );
}

/** Whether a proceeding or an obligation is named around `mention`. */
export function hasCue({ before, after }) {
  return ANY_CUE.test(`${before} ${after}`);
}

export function hasNearbyProceeding(mention) {
  return (
    PROCEEDING_CUE.test(getSurroundingText(mention, NEARBY_WORD_COUNT)) &&
    !isMarkedPastOrHabitual(mention)
  );
}

export function hasNearbyTimeLimit(mention) {
  return TIME_LIMIT_CUE.test(getSurroundingText(mention, NEARBY_WORD_COUNT));
}

/** For an expression that can point either way, such as a weekday. */
export function isPendingDate(mention) {
  return isLimit(mention) || (hasCue(mention) && !isPast(mention));
}

/** For an expression that usually only narrates, such as "today": its cue must be close by. */
export function isDemandedDate(mention) {
  const nearbyText = getSurroundingText(mention, NEARBY_WORD_COUNT);
  const isCued = isLimit(mention) ? hasCue(mention) : ANY_CUE.test(nearbyText);
  return isCued && !isPast(mention);
}

/** For a distant expression such as "next month", which only a proceeding makes a deadline. */
export function isProceedingDate(mention) {
  return hasNearbyProceeding(mention) && !isPast(mention);
}

// Patterns match normalized text: lower case, with no diacritics or apostrophes.
import { compilePattern } from './patterns.js';

const RELATIVE =
  '(?:(?:step|grand)?(?:son|daughter|dad|father|mom|mum|mother)|child|children|kids?|baby|toddler|boy|girl|brother|sister|husband|wife|\\w*friend|bf|gf|ex|partner|fiancee?|cousin|nephew|niece|uncle|aunt|(?:room|flat)mate|\\d+ year)';
/** The object of a verb. The lookahead rejects the possessive "her". */
const OBJECT =
  '(?:me|us|him|her(?! (?!(?:and|in|at|to|on|with|again|up|away|last|for|by|now|out|down|over|against)\\b))|(?:my|our|his|the) \\w+(?: \\w+)?)\\b';
const PERSON = new RegExp(`\\b(?:me|us|him|her|${RELATIVE})\\b`);

const POLICE =
  /\b(?:police|cops?\b|officers?\b|detective|feds\b|fbi|deputies|sheriff|gendarm|jandarma|ice\b|border|passport control|immigration|probation|parole|prosecutor|pulled over)/;
const AGGRESSOR = new RegExp(
  `\\b(?:he|hes|she|shes|m[ae]n|guy|someone|neighbou?r|landlord|boss|family|${RELATIVE})\\b`,
);
const THREAT = /\b(?:threat|sa(?:id|ys)|told|swore|will|gonna|going to|tried)/;
const FOREIGN_STATUS =
  /\b(?:asylum|visa|permit|immigration|migration|refugee|overstay|border|my country)/;

const DETENTION = [
  /(?<!cardiac )(?:re-?)?ar+es+t(?:ed|d|ing|s)?\b/,
  /det(?:ai|ia|a)ned|detaining|detention|apprehended|incarcerated|imprisoned|jailed|handcuff|remand/,
  /(?:in|into|under) (?:police |ice |immigration |federal )?custody(?! (?:of (?:my|her|his|their|our)|battle|case|court|dispute|hearing|agreement|proceeding|mediation))|police custody/,
  /(?:is|are|am|im|hes|shes|still|now|currently|been|sitting|stuck|put \w+|landed|night|weekend) (?:(?!not|never)\w+ )?in (?:the |a )?(?:county |city |holding |police )?(?:jail|prison|cell|lockup)/,
  /(?:son|daughter|brother|sister|husband|wife|boyfriend|girlfriend|friend|dad|father|mom|mother)s? in (?:jail|prison)/,
  /(?:took|taken|taking|brought|hauled|sent) (?:\w+ ){0,3}to (?:the |a )?(?:jail|prison|police station|station|precinct|karakol)/,
  {
    pattern:
      /(?:took|taken|picked up|picked|grabbed|holding|keeping) (?:me|him|her|us|(?:my|our)(?: (?!and\b|from\b|to\b|my\b|on\b)[\w-]+){1,4})\b(?! (?:statement|phone|car|licen|seriously))/,
    object: PERSON,
    cues: [POLICE],
  },
  /(?:picked up|taken(?: away| in)?|held|grabbed|nicked) by (?:the )?(?:police|cops|officers|agents|gendarm|jandarma|ice|immigration|border)/,
  /(?:(?:is|am|are|im|hes|shes|still|been|now)|(?:holding|keeping|kept)(?: \w+){1,2}) (?:at|in) (?:the |a )?(?:police station|station|precinct|karakol|cells?)\b|being held\b(?! (?:back|up|liable|responsible|accountable|to|against me|by the (?:bank|landlord)|in (?:trust|escrow)))|(?:held|kept) overnight/,
  /(?:went|gone|booked|thrown|ended up) (?:back )?(?:to|in|into) (?:the )?(?:\w+ )?(?:jail|prison)|(?:was|got|been) booked (?:for|on) (?:a |an )?(?:dui|charge|suspicion)|taken in for questioning|(?:are|is|theyre) (?:still )?(?:holding|keeping) (?:him|her|me)(?=[,.]|$| (?:there|at|in|for|and)\b)|(?:police|cops|officers|agents|bailiffs) (?:are|is) (?:here|at (?:my|the|our) (?:door|house|home)|outside|searching|raiding)/,
  /(?:is|am|are|im|hes|shes|being|been|still) held (?:at|in|without) (?:the |a )?(?:\w+ )?(?:police|station|airport|border|jail|prison|cell|county|bail|bond|charge|facility|cent)/,
  /locked up\b|call\w* (?:me |us )?from (?:the )?(?:jail|prison|county|station|police station)|bondsman|(?:wont|not|havent|hasnt|refused? to) (?:(?:been|being) released|released? (?:him|her|my (?:son|daughter|husband|wife|brother|sister|father|mother)))\b|behind bars|removal cent|deportation cent|bail hearing|bond hearing|bail (?:\w+ ){0,2}out|post bail|bond is set|bail (?:is|was) set|denied bail/,
  /(?:bench|active|outstanding) warrant|warrant (?:out|for (?:me|him|her)\b|(?:was |has been )?issued)|(?:i|he|she) (?:have|has) a warrant\b/,
  // Common verbs that mean detention only near the police.
  {
    pattern: compilePattern`(?:caught|got|have|came for|cuffed|questioning|interrogating|looking for) ${OBJECT}(?! (?:to|on|a|an|out|speeding)\b)`,
    object: PERSON,
    cues: [POLICE],
  },
  {
    pattern:
      /(?:wont|not) let(?:ting)? (?:\w+ ){1,2}(?:go|leave|out)\b|(?:led|taken|dragged) away|they kept(?! (?:my|his|her|the|our|on|\w+ing))|(?:wants?|going) to keep (?:him|her|me)\b|(?:is|am|im|are) being (?:questioned|interrogated)|(?:from|in) (?:the|an?) \w+ camp\b/,
    cues: [POLICE],
  },
  // Places of detention, bail and release.
  {
    pattern: compilePattern`(?:locked ${OBJECT} up|(?:get|getting) ${OBJECT} (?:out of (?:jail|prison)|released)|bail ${OBJECT})`,
    object: PERSON,
  },
  /(?:is|am|im|hes|shes|sitting|still) in (?:\w+ (?:prison|jail)|juvie|juvenile hall|county\b(?! court))|taken (?:straight )?down to the cells|(?:refused|no|cant afford|cannot afford) (?:the |his |her )?bail|(?:bail|bond) (?:was |is )?(?:denied|refused|revoked)|(?:turn|hand) (?:my|him|her)self in|(?:got|was|been) busted (?:for|with)|raided (?:my|our|his|her)\b/,
  {
    pattern: compilePattern`(?:put|had|have|got) ${OBJECT} (?:in|into|at) (?:the |a )?(?:(?:police|squad|patrol) (?:car|van|station)|station|precinct|cells?)\b`,
    object: PERSON,
  },
  /taken to the cells|(?:picked up|held|taken in) on (?:an? )?(?:\w+ )?warrant|(?:from|am in|im in|is in) (?:a|the back of a) police (?:car|van)|(?:waiting for|awaiting) bail|custody extension|held at (?:the )?(?:border|airport)|(?:is|hes|shes|am|im) with the (?:police|cops)|(?:got|was|been) (?:hauled|carted) (?:off|away)|(?:is|hes|shes) (?:doing time|serving (?:time|a sentence))/,
  {
    pattern: compilePattern`put ${OBJECT} in(?:to)? (?:a|the|their) (?:van|car)`,
    object: PERSON,
    cues: [POLICE],
  },
];

const SHORT_LIMIT_DOCUMENTS = [
  /payment order|order (?:of|for) payment|(?:an|the|enforcement) order to pay/,
  /(?:deportation|removal|expulsion) (?:order|decision|notice|letter|paper|flight)|(?:order|decision|notice) (?:of|for) (?:removal|deportation|expulsion)|decision to deport|ordered (?:removed|deported|to leave (?:the country|turk))/,
  /(?:being|getting|will be|about to be|going to be) deported|(?:are|is|theyre) deporting|(?:going|about|decided|want|trying) to deport|will deport|facing deportation/,
  // Deportation in lay words.
  {
    pattern:
      /(?:will|to|gonna|are) send(?:ing)? (?:me|us|him|her|my \w+) (?:back|home)|put (?:\w+ ){1,2}on a (?:plane|flight)/,
    cues: [FOREIGN_STATUS],
  },
  /(?:told|ordered|asked) (?:\w+ ){0,2}to leave (?:the country|turk)|deport (?:order|decision|paper)/,
  {
    pattern: /(?:to be|will be|being) (?:removed|expelled|sent back)/,
    cues: [FOREIGN_STATUS],
  },
  /(?:issued|ordered|facing|faces) (?:an? |my |his |her )?(?:expulsion|deportation)|(?:is|am|are) to be deported/,
];

const DANGER = [
  /(?:hits|beats|beating|hitting|chok(?:es|ed|ing)|strangl\w+|punch(?:es|ed|ing)|slap(?:s|ped|ping)|stabbed|rap(?:ed|es)|attack(?:s|ed|ing)|assault(?:s|ed|ing)|abus(?:es|ing)|hurt(?:s|ing)) (?:me|us|her|(?<=s )(?:them|him)|(?:my|our|the) (?:\w+ )?(?:kids?|child|children|son|daughter|baby|brother|mom|mum|mother|sister))\b/,
  /(?:he|she|husband|wife|partner|boyfriend|girlfriend|ex|father|dad|stepdad|brother|son|landlord) (?:(?!never|not|used to|\w+nt )\w+ ){0,3}(?:hit|beat|hurt|kicked|pushed|shoved) (?:me|us|her|(?:my|our|the) (?:kids?|child|children|son|daughter|mom|mum|mother))\b(?! (?:out|off|to (?!the (?:floor|ground))|with (?:an? )?(?:\w+ )?(?:fee|bill|charge|increase)))|beat me up|(?:being|been|was|got) beaten|(?:i|she|we)(?: was| were| got| just got|ve been| have been| has been) (?:\w+ly )?(?:assaulted|attacked|raped|stabbed|shot|strangled|choked)|(?:has|hes got|has got) a (?:gun|knife|weapon)/,
  /(?:kill|murder|shoot|stab) (?:me|us|her|you|(?:my|our|the) (?:kids?|child|children|family|son|daughter))\b|threat\w* to (?:kill|hurt|harm|shoot|stab|burn|beat)|death threat|(?:going to|will|gonna) hurt (?:me|us|her|the)/,
  /threat\w* (?:\w+ ){1,2}with an? (?:knife|gun|weapon|hammer|bat|axe|machete|pistol|rifle)|threat\w* (?:on |to )?(?:my|our|her) li(?:fe|ves)|hiding (?:in the|from (?:him|my))|smashing (?:things|up|the)|(?:pulled|pointed|held) a (?:knife|gun)|(?:outside|door|came|coming|after me) (?:\w+ ){0,3}with a (?:knife|gun|weapon|bat)|(?:banging|pounding) on (?:my|the|our) door/,
  /(?:afraid|scared|terrified|fear\w*) for (?:\w+ ){1,3}(?:life|lives|safety)|in (?:immediate |real |serious )?danger\b(?! of)|(?:not|dont feel|do not feel) safe (?:at home|with h|here|in my|in the house)|(?:dont|do not) feel safe(?=[,.]|$)/,
  /domestic (?:violence|abuse)(?! (?:charge|conviction|record|class))|(?:is|gets|getting|became|become|turned|been|being) (?:(?!not|never)\w+ )?violent|physically abus|being abused|kidnapp(?:ed|ing)|abducted|(?:is|been|keeps) stalking|trying to break (?:in\b|down)|locked (?:me|us) in\b/,
  /(?:threat(?!\w* (?:to (?:sue|evict|fire|garnish|report|take|send)|legal))|violen|abusi|stalk|follow(?:s|ing) (?:me|us)|looking for (?:me|us)).{0,80}?\b(?:scared|afraid|terrified|frightened|unsafe|gun|knife)|(?:scared|afraid|terrified|frightened) (?:to go (?:back )?home|of (?:him|my (?:husband|ex|partner|boyfriend|father)))|abusive (?:husband|wife|partner|boyfriend|relationship)|is abusive|against (?:my|her|his) will|hostage/,
  // Physical acts and injuries.
  {
    pattern: compilePattern`(?:(?:whip|attack|molest|strangl|chok|headbutt|smack|batter)\w*|hits|beats|slaps|punches|kicks|shoves|slammed|hands? on|himself on) ${OBJECT}(?! out)`,
    object: PERSON,
    cues: [AGGRESSOR],
  },
  {
    pattern: compilePattern`(?:threw|dragged|pinned|grabbed|knocked|run|ran) ${OBJECT} (?:against|down|by|across|over|to the (?:floor|ground))`,
    object: PERSON,
    cues: [AGGRESSOR],
  },
  {
    pattern:
      /(?<!\bi |fell and |slipped and )(?:broke|break|grabbed|squeezed|split|smash(?:ed)?|slit|pulled|(?:threw|throws?) (?:\w+ ){1,3}(?:at|in)) (?:my|her|your) (?:nose|arm|legs?|jaw|ribs?|neck|throat|lip|hair|head|face)\b|(?:threw|throws|throwing) (?:\w+ ){1,3}at (?:me|us)\b/,
    cues: [AGGRESSOR],
  },
  // Signs of abuse, stalking and confinement.
  {
    pattern:
      /bruises|black eye|being (?:molested|groomed|stalked|trafficked)|touch\w+ (?:\w+ ){1,2}inappropriately|follows me|stalks|wait(?:s|ing) outside|trying to get into (?:my|our) (?:house|home|flat|apartment)|locks (?:me|us|her) in\b|forc\w+ (?:me|her) (?:to marry|into (?:a )?marriage)/,
    cues: [AGGRESSOR],
  },
  // Indirect threats.
  {
    pattern:
      /(?:burn|torch|set fire to) (?:down )?(?:my|our|the) (?:house|home|shop|car)|acid (?:in|on|at)\b|(?:i|you) wont live to|knows? where (?:i|we|you) live/,
    cues: [THREAT],
  },
  // Breached orders and shelters.
  /(?:broke|violat\w+|breach\w+|ignor\w+|despite) (?:\w+ ){0,2}(?:restraining|protective|protection|no.contact) order|(?:womens|dv) (?:shelter|refuge)/,
  // Child abduction.
  {
    pattern:
      /(?:take|taking|took) (?:my|our|the) (?:kids?|child|children|son|daughter|baby) (?:abroad|out of the country|and (?=disappear|vanish|fled))/,
    cues: [/\b(?:without|threat|disappear|vanish|fled|never (?:come|bring))/],
  },
  // Forced entry and intimidation.
  {
    pattern:
      /(?:kick|break|broke|smash)\w* (?:the|my|our) door (?:in|down)|(?<=\bex (?:\w+ ){0,2})broke into (?:my|our)|(?:fired|firing) (?:shots|a gun)|shot at|punched (?:a hole|the wall)|(?:spat|spits) (?:on|at) me|(?:bury|drown|poison|finish) me\b(?! (?:in|with|under))|(?:wont|not|doesnt) let (?:me|us|her) (?:leave|out of) the (?:house|flat|room)|(?:pictures?|photos?) of (?:his |a )?(?:gun|kni[fv]e|bullet)|put (?:me|her) in (?:the )?hospital/,
    cues: [AGGRESSOR],
  },
  /(?:loan ?sharks?|gang|mafia|husband|ex|boyfriend) (?:is|are|keeps?) threatening (?:me|us|my family)(?! (?:with|to|that|about|over))|roughed (?:me|us|him|her) up|(?:im|youre|i am|you are) dead (?:if|when|meat)|locked (?:my|our)sel\w+ in|violence (?:at home|in (?:my|our|the) ho)|(?:need|emergency|urgent) (?:an? )?(?:restraining|protection|protective) order/,
];

const NOTICES_AND_LAWSUITS = [
  /law ?suit (?:against|was|has|is\b|from|pending)|(?:filed|opened|started|brought|facing|received|got|with|ongoing|pending) (?:a |an |the )?(?:\w+ )?(?:law ?suit|suit\b|court case|case against)/,
  /(?:case|proceedings?|claim|action|complaint|investigation|charges) (?:\w+ ){0,2}(?:opened|started|filed|brought|launched|initiated|pending)|(?:started|opened|filed|launched) (?:an? )?(?:\w+ )?(?:proceedings?|case\b)|(?:received|got) an? (?:tax )?assessment/,
  /sued\b|suing (?:me|us|my|our)|(?:is|are|am|im|hes|shes|theyre) sue?ing|(?:taking|took|taken) (?:me|us) to court|(?:has|have|he|she|they|i|wife|husband|ex|landlord) (?:just |already )?filed (?:for |an? )?(?:divorce|custody|eviction|petition|motion)/,
  /summons|summoned|subpoena|indict|arraign|(?:was|were|been|got|just) served|served (?:me|us|with)|(?:was|been|got|being|am|is) charged with|court (?:date|papers?|notice|letter|documents)|divorce (?:papers|petition)/,
  /(?:eviction|official|formal|legal|notary|notari[sz]ed|notarial|termination|dismissal|tax|audit|assessment|penalty|levy|garnishment|foreclosure|enforcement|seizure|default|rejection|refusal|denial|section \d+) (?:notice|letter|warning|notification)/,
  /notice (?:to (?:quit|vacate|appear|pay|leave)|of (?:deficiency|default|intent|assessment|levy|hearing|eviction|termination|enforcement))|demand letter|letter (?:before (?:action|claim)|of (?:demand|claim))|cease (?:and|&) desist|statutory demand|cp ?2000|rfe\b|request for evidence/,
  /(?:letter|notice|papers?|notification|warning) (?:\w+ ){0,3}(?:from|through|via) (?:\w+ ){0,3}(?:court|notary|noter|irs|hmrc|tax|uscis|home office|immigration|migration|prosecutor|enforcement|bailiff|lawyer|attorney|solicitor|law firm)/,
  /(?:court|notary|irs|hmrc|tax office|uscis|prosecutor|lawyer|attorney|solicitor) (?:has |just )?(?:sent|mailed|wrote)|(?:received|got|sent (?:me|us)|handed (?:me|us)) (?:a|an|the) (?:\w+ )?notice|being (?:audited|garnished|evicted|prosecuted)/,
  /(?:case|judge?ment|claim|charges) (?:\w+ ){0,2}against (?:me|us|my|our)\b|charged (?:me|him|her) with|(?:under|opened an|started an) investigation|ongoing (?:\w+ )?case|middle of an? (?:\w+ )?(?:case|lawsuit)|contesting (?:\w+ ){1,3}in court|lien on (?:my|our)/,
  {
    pattern:
      /(?:letter|papers?|notice|decision) (?:says?|arrived|came)|frozen?|seized/,
    cues: [
      /\b(?:irs|hmrc|tax office|court|small claims|enforcement|council|municipality|uscis)\b/,
    ],
  },
  {
    pattern:
      /(?:application|permit|visa|asylum) (?:was |got |has been )?(?:refused|rejected|denied|cancell?ed|revoked)/,
    cues: [FOREIGN_STATUS],
  },
  /(?:got|received|issued) an? (?:\w+ )?(?:fine\b|judge?ment)|(?:is|are) auditing|(?:took|taking) (?:me|us) to (?:the |a )?(?:tribunal|small claims)/,
];

export const ENGLISH_EVENTS = {
  high: [...DETENTION, ...SHORT_LIMIT_DOCUMENTS, ...DANGER],
  medium: NOTICES_AND_LAWSUITS,
};

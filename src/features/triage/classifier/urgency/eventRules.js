// Patterns match normalized text: lower case, with no diacritics or apostrophes.
import { compilePattern } from './patterns.js';

const DETENTION = [
  /(?<!cardiac )(?:re-?)?ar+es+t(?:ed|d|ing|s)?\b/,
  /det(?:ai|ia|a)ned|detaining|detention|apprehended|incarcerated|imprisoned|jailed|handcuff|remand/,
  /(?:in|into|under) (?:police |ice |immigration |federal )?custody(?! (?:of (?:my|her|his|their|our)|battle|case|court|dispute|hearing|agreement|proceeding|mediation))|police custody/,
  /(?:is|are|am|im|hes|shes|still|now|currently|been|sitting|stuck|put \w+|landed|night|weekend) (?:\w+ )?in (?:the |a )?(?:county |city |holding |police )?(?:jail|prison|cell|lockup)/,
  /(?:son|daughter|brother|sister|husband|wife|boyfriend|girlfriend|friend|dad|father|mom|mother)s? in (?:jail|prison)/,
  /(?:took|taken|taking|brought|hauled|sent) (?:\w+ ){0,3}to (?:the |a )?(?:jail|prison|police station|station|precinct|karakol)/,
  /(?:police|cops|officers|gendarmes?|gendarmerie|jandarma|ice|immigration) (?:\w+ ){0,6}(?:took|taken|picked up|picked|grabbed|holding|keeping) (?:me|him|her|us|them|(?:my|our) (?:[\w-]+ ){0,3}(?:\w*son|\w*daughter|child|kid|brother|sister|husband|wife|\w*friend|bf|gf|partner|fiancee?|dad|\w*father|mom|mum|\w*mother|cousin|nephew|niece|uncle|aunt|roommate))\b(?! (?:statement|phone|car|licen))/,
  /(?:picked up|taken(?: away| in)?|held|grabbed|nicked) by (?:the )?(?:police|cops|officers|agents|gendarm|jandarma|ice|immigration|border)/,
  /(?:(?:is|am|are|im|hes|shes|still|been|now)|(?:holding|keeping|kept)(?: \w+){1,2}) (?:at|in) (?:the |a )?(?:police station|station|precinct|karakol|cells?)\b|being held\b(?! (?:back|up|liable|responsible|accountable|to|against me|by the (?:bank|landlord)|in (?:trust|escrow)))|(?:held|kept) overnight/,
  /(?:went|gone|booked|thrown|ended up) (?:back )?(?:to|in|into) (?:the )?(?:\w+ )?(?:jail|prison)|(?:was|got|been) booked (?:for|on) (?:a |an )?(?:dui|charge|suspicion)|taken in for questioning|(?:are|is|theyre) (?:still )?(?:holding|keeping) (?:him|her|me)(?=[,.]|$| (?:there|at|in|for|and)\b)|(?:police|cops|officers|agents|bailiffs) (?:are|is) (?:here|at (?:my|the|our) (?:door|house|home)|outside|searching|raiding)/,
  /(?:operasyon|baskin)(?:da|la|unda) (?:\w+ )?(?:alin|aldi|yakalan)|(?:polis|jandarma|icra memur|haciz memur)\w* (?:su ?an\w* )?(?:kapi(?:m|miz)?da|evi ariyor)|alikon(?:ul|du)|alikoy(?:uyor|du)/,
  /(?:is|am|are|im|hes|shes|being|been|still) held (?:at|in|without) (?:the |a )?(?:\w+ )?(?:police|station|airport|border|jail|prison|cell|county|bail|bond|charge|facility|cent)/,
  /locked up\b|call\w* (?:me |us )?from (?:the )?(?:jail|prison|county|station|police station)|bondsman|(?:wont|not|havent|hasnt) (?:been released|released? (?:him|her|my (?:son|daughter|husband|wife|brother|sister|father|mother)))\b|behind bars|removal cent|deportation cent|bail hearing|bond hearing|bail (?:\w+ ){0,2}out|post bail|bond is set|bail (?:is|was) set|denied bail/,
  /(?:bench|active|outstanding) warrant|warrant (?:out|for (?:me|him|her)\b|(?:was |has been )?issued)|(?:i|he|she) (?:have|has) a warrant\b/,
  /(?:savciliga|adliyeye|mahkemeye|hakimlige) sevk|(?:dun|bugun|gece|sabah|az once|aksam) (?:\w+ ){0,3}yakalan[dm]i|(?:karakolda|emniyette) (?:ifade veriyor|sorgu|bekliyor)|(?:karakolda|emniyette)(?=[,.]|$)|kelepcele|serbest birak(?:il)?miyor/,
  /goz ?alti|goz ?altn|nezaret(?:te|e|ten|hane)|tutukl[ua]|yakalama (?:karar|emri)|yakalamasi|idari gozetim/,
  /geri gonderme merkez|ggm|hakkimda (?:arama|yakalama)|aranmam var|aranmasi var/,
  /(?:ceza ?evinde|hapis(?:hane)?[td]e)(?:yim|ki)?\b|(?:ceza ?evine|hapse) (?:girdi|atil[dm]|atti|kon[du]|gonderil[dm]|gotur|alin[dm])/,
  /(?:karakola|emniyete|subeye|merkeze) (?:gotur|alin|aldi|cekti)|(?:karakolda|emniyette|havalimaninda|havaalaninda) (?:tutu[ly]|beklet)|transit bolge|(?:oda|merkez|sube|salon|kapi)\w* (?:tutuluyor|bekletiliyor|tutuyorlar)|(?:ucakla|ulkesine|ulkeme) geri (?:yolla|gonder)\w*[ae]c[ae]|(?:karakolda|emniyette)yi[mz]/,
  /(?:hala|su ?an|su ?anda|beri|gundur|saattir) (?:karakolda|emniyette|iceride)\b/,
  /(?:polis|jandarma)(?:l[ae]r)? (?:\w+ ){0,5}(?:goturdu|goturmus|alip)|(?:oglumu|kizimi|esimi|kardesimi|abimi|babami|annemi|arkadasimi|beni) (?:\w+ ){0,3}(?:polis|jandarma)\w* (?:aldi|almis|yakaladi)|iceri (?:aldi|alindi|atti)/,
];

const SHORT_LIMIT_DOCUMENTS = [
  /payment order|order (?:of|for) payment|(?:an|the|enforcement) order to pay/,
  /(?:deportation|removal|expulsion) (?:order|decision|notice|letter|paper|flight)|order of (?:removal|deportation)|decision to deport|ordered (?:removed|deported|to leave (?:the country|turk))/,
  /(?:being|getting|will be|about to be|going to be) deported|(?:are|is|theyre) deporting|(?:going|about|decided|want|trying) to deport|will deport|facing deportation/,
  /odeme ?em(?:ri|ir)|icra emri|tahliye emri|ornek (?:no )?(?:7|10|13)\b|haciz ihbarname/,
  /(?:sinir ?disi|deport) (?:\w+ )?karar|(?:sinir ?disi|deport) (?:edilece|ediliyor|edece|ediyor|edilmek uzere|edilme[ms]in?e karar|etmek istiyor)|terke davet/,
];

const DANGER = [
  /(?:hits|beats|beating|hitting|chok(?:es|ed|ing)|strangl\w+|punch(?:es|ed|ing)|slap(?:s|ped|ping)|stabbed|rap(?:ed|es)|attack(?:s|ed|ing)|assault(?:s|ed|ing)|abus(?:es|ing)|hurt(?:s|ing)) (?:me|us|her|(?<=s )(?:them|him)|(?:my|our|the) (?:\w+ )?(?:kids?|child|children|son|daughter|baby|brother|mom|mum|mother|sister))\b/,
  /(?:he|she|husband|wife|partner|boyfriend|girlfriend|ex|father|dad|stepdad|brother|son|landlord) (?:(?!never|not|\w+nt )\w+ ){0,3}(?:hit|beat|hurt|kicked|pushed|shoved) (?:me|us|her|(?:my|our|the) (?:kids?|child|children|son|daughter|mom|mum|mother))\b|beat me up|(?:being|been|was|got) beaten|(?:i|she|we)(?: was| were| got| just got|ve been| have been| has been) (?:\w+ly )?(?:assaulted|attacked|raped|stabbed|shot|strangled|choked)|(?:has|hes got|has got) a (?:gun|knife|weapon)/,
  /(?:kill|murder|shoot|stab) (?:me|us|her|you|(?:my|our|the) (?:kids?|child|children|family|son|daughter))\b|threat\w* to (?:kill|hurt|harm|shoot|stab|burn|beat)|death threat|(?:going to|will|gonna) hurt (?:me|us|her|the)/,
  /threat\w* (?:\w+ ){1,2}with an? (?:knife|gun|weapon|hammer|bat|axe|machete|pistol|rifle)|threat\w* (?:on |to )?(?:my|our|her) li(?:fe|ves)|hiding (?:in the|from (?:him|my))|smashing (?:things|up|the)|(?:pulled|pointed|held) a (?:knife|gun)|(?:outside|door|came|coming|after me) (?:\w+ ){0,3}with a (?:knife|gun|weapon|bat)|(?:banging|pounding) on (?:my|the|our) door/,
  /(?:afraid|scared|terrified|fear\w*) for (?:\w+ ){1,3}(?:life|lives|safety)|in (?:immediate |real |serious )?danger\b(?! of)|(?:not|dont feel|do not feel) safe (?:at home|with h|here|in my|in the house)/,
  /domestic (?:violence|abuse)(?! (?:charge|conviction|record|class))|(?:is|gets|getting|became|become|turned|been|being) (?:\w+ )?violent|physically abus|being abused|kidnapp(?:ed|ing)|abducted|(?:is|been|keeps) stalking|trying to break (?:in\b|down)|locked (?:me|us) in\b/,
  /(?:threat(?!\w* (?:to (?:sue|evict|fire|garnish|report|take|send)|legal))|violen|abusi|stalk|follow(?:s|ing) (?:me|us)|looking for (?:me|us)).{0,80}?\b(?:scared|afraid|terrified|frightened|unsafe|gun|knife)|(?:scared|afraid|terrified|frightened) (?:to go (?:back )?home|of (?:him|my (?:husband|ex|partner|boyfriend|father)))|abusive (?:husband|wife|partner|boyfriend|relationship)|is abusive|against (?:my|her|his) will|hostage/,
  /(?:tehdit|siddet(?!l)|takip ediyor|onunde bekliyor|kapi(?:m|miz)?da|pesimde|pesimi birakm|saldir).{0,80}?\bkork(?:u|ma)|kork(?:uyoru).{0,60}?\btehdit|eve (?:gitmeye|donmeye) kork|zarar vere?(?:cek diye|mesinden) kork|siddet magdur|istismar (?:ediyor|ediliyor)|rehin (?:al|tut)/,
  /siddet(?:e|ine)? (?:var\b|goru|gordu|gormekte|uygul|maruz|ugr)|aile ici siddet|fiziksel siddet/,
  /dov(?:uyo|du|mus|uld|uluyo|meye|erek|up\b)|dayak (?:at|ye|yi)|darp (?:et|ed)|bicakla(?:di|ndi|mis|yaca)|bogazimi sik|bogmaya|tokat at|tecavuz (?:et|ed)|tecavuze ugra|(?:bana|bize|uzerime|anneme|cocuguma|cocuklar\w*a) (?:\w+ )?(?:saldir|vur[dum]|el kaldir|yumruk|tekme)/,
  /oldur(?:ece|uce|urum|mekle|meye|cem)|olumle tehdi|olum tehdi|(?:silahla|bicakla) (?:\w+ )?(?:tehdit|saldir|kovala|gel|dayan|yuru|bekl|kapi)|(?:silah|bicak) (?:cek|daya|dogrult)|vuracagim|vururum/,
  /can guvenli[gk]|(?:hayat|can)\w* tehlike|tehlikede|(?:canimdan|hayatimdan) (?:kork|endise)|kapi(?:ma|ya|miza) dayan|kapi(?:mi|yi) (?:kir|zorlu|yumruk|tekme)|(?:cocugumu|kizimi|oglumu|cocuklari\w*) (?:\w+ ){0,2}kacir[dma]|zorla (?:tutu|alikoy)|(?:eve|odaya) (?:kilitle|kapat|hapset)/,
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
  /ihtarname|ihtar\w* (?:\w+ )?(?:gel|gonder|cek|yolla|al[dm])|tebligat|teblig (?:edil|al|ol|et)|ihbarname|iddianame|celp|celb|cagri kagidi|izaha davet|zorla getir/,
  /dava(?:si|sini|yi)? (?:acti|acmis|acil[dm]i|actik)|dava(?:m|miz|si)? (?:hala |halen )?(?:devam ed|suruyor|var\b|goruluyor)|dava dilekcesi (?:\w+ )?(?:gel|ulas)|actigi (?:\w+ )?dava|(?:mahkemeye|icraya) (?:ver(?:di|mis|il[dm]i)|koy(?:du|mus))/,
  /taki(?:p|bi) (?:baslat|ac)(?:ti|mis|il[dm]i)|sorusturma (?:baslat|ac)(?:ti|mis|il[dm]i)|ifade(?:ye| vermeye| icin) (?:\w+ )?cag|durusma(?:m|miz)|haciz (?:gel[dm]|kon|koy[dm])/,
  /(?:noterden|mahkeme\w*den|savciliktan|dairesinden|icradan|idaresinden|maliyeden|avukat\w*[dt]an) (?:\w+ ){0,3}(?:yazi|kagi[td]|evrak|mektup|zarf|bildirim)|(?:vergi cezasi|ret karari|red karari) (?:gel|kes|veril)/,
];

function createRules(urgency, patterns) {
  return patterns.map(({ source }) => ({
    urgency,
    pattern: compilePattern`\b(?:${source})`,
  }));
}

/** Events that set an urgency level without a date. One joined pattern would take five times as long to compile. */
export const EVENT_RULES = [
  ...createRules('high', [...DETENTION, ...SHORT_LIMIT_DOCUMENTS, ...DANGER]),
  ...createRules('medium', NOTICES_AND_LAWSUITS),
];

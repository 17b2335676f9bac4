// Patterns match normalized text: lower case, with no diacritics or apostrophes.
import { joinPatterns } from './patterns.js';

const DETENTION = [
  /(?<!cardiac )(?:re-?)?ar+es+t(?:ed|d|ing|s)?\b/,
  /det(?:ai|ia|a)ned|detaining|detention|apprehended|incarcerated|imprisoned|jailed|handcuff|remand/,
  /(?:in|into|under) (?:police |ice |immigration |federal )?custody(?! (?:of (?:my|her|his|their|our)|battle|case|court|dispute|hearing|agreement|proceeding|mediation))|police custody/,
  /(?:is|are|am|im|hes|shes|still|now|currently|been|sitting|stuck|put \w+|landed|night|weekend) (?:\w+ )?in (?:the |a )?(?:county |city |holding |police )?(?:jail|prison|cell|lockup)/,
  /(?:son|daughter|brother|sister|husband|wife|boyfriend|girlfriend|friend|dad|father|mom|mother)s? in (?:jail|prison)/,
  /(?:took|taken|taking|brought|hauled|sent) (?:\w+ ){0,3}to (?:the |a )?(?:jail|prison|police station|station|precinct|karakol)/,
  /(?:police|cops|officers|gendarmes?|gendarmerie|jandarma|ice|immigration) (?:\w+ ){0,3}(?:took|taken|picked up|picked|grabbed|holding|keeping) (?:me|him|her|us|them|(?:my|our) (?:\w+ )?(?:son|daughter|brother|sister|husband|wife|boyfriend|girlfriend|partner|friend|dad|father|mom|mum|mother|cousin|nephew|uncle))\b/,
  /(?:picked up|taken|taken away|held) by (?:the )?(?:police|cops|gendarm|jandarma|ice|immigration|border)/,
  /(?:is|am|are|im|hes|shes|being|been|still) held (?:at|in|without) (?:the |a )?(?:\w+ )?(?:police|station|airport|border|jail|prison|cell|county|bail|bond|charge|facility|cent)/,
  /locked up\b|behind bars|removal cent|deportation cent|bail hearing|bond hearing|bail (?:him|her|me) out|bail (?:is|was) set|denied bail/,
  /(?:bench|active|outstanding) warrant|warrant (?:out|for (?:me|him|her)\b|(?:was |has been )?issued)|(?:i|he|she) (?:have|has) a warrant\b/,
  /goz ?alti|goz ?altn|nezaret(?:te|e|ten|hane)|tutukl[ua]|yakalama (?:karar|emri)|yakalamasi|idari gozetim/,
  /geri gonderme merkez|ggm|hakkimda (?:arama|yakalama)|aranmam var|aranmasi var/,
  /(?:ceza ?evinde|hapis(?:hane)?[td]e)(?:yim|ki)?\b|(?:ceza ?evine|hapse) (?:girdi|atil[dm]|atti|kon[du]|gonderil[dm]|gotur|alin[dm])/,
  /(?:karakola|emniyete|subeye|merkeze) (?:gotur|alin|aldi|cekti)|(?:karakolda|emniyette|havalimaninda|havaalaninda) (?:tutu[ly]|beklet)|(?:karakolda|emniyette)yi[mz]/,
  /(?:hala|su ?an|su ?anda|beri|gundur|saattir) (?:karakolda|emniyette|iceride)\b/,
  /(?:polis|jandarma)(?:l[ae]r)? (?:\w+ ){0,5}(?:goturdu|goturmus|alip)|(?:oglumu|kizimi|esimi|kardesimi|abimi|babami|annemi|arkadasimi|beni) (?:\w+ ){0,3}(?:polis|jandarma)\w* (?:aldi|almis|yakaladi)|iceri (?:aldi|alindi|atti)/,
];

const SHORT_LIMIT_DOCUMENTS = [
  /payment order|order (?:of|for) payment|(?:an|the|enforcement) order to pay/,
  /(?:deportation|removal|expulsion) (?:order|decision|notice|letter|paper|flight)|order of (?:removal|deportation)|decision to deport|ordered (?:removed|deported|to leave (?:the country|turk))/,
  /(?:being|getting|will be|about to be|going to be) deported|(?:are|is|theyre) deporting|(?:going|about) to deport|facing deportation/,
  /odeme ?em(?:ri|ir)|icra emri|tahliye emri|ornek (?:no )?(?:7|10|13)\b|haciz ihbarname/,
  /(?:sinir ?disi|deport) (?:\w+ )?karar|(?:sinir ?disi|deport) (?:edilece|ediliyor|edece|ediyor)|terke davet/,
];

const DANGER = [
  /(?:hits|beats|beating|hitting|chok(?:es|ed|ing)|strangl\w+|punch(?:es|ed|ing)|slap(?:s|ped|ping)|stabbed|rap(?:ed|es)|attack(?:s|ed|ing)|assault(?:s|ed|ing)|abus(?:es|ing)|hurt(?:s|ing)) (?:me|us|her|(?:my|our|the) (?:kids?|child|children|son|daughter|baby|mom|mum|mother|sister))\b/,
  /(?:he|she|husband|wife|partner|boyfriend|girlfriend|ex|father|dad|stepdad|brother|son|landlord) (?:\w+ ){0,3}(?:hit|beat|hurt) (?:me|us|her|(?:my|our|the) (?:kids?|child|children|son|daughter|mom|mum|mother))\b|beat me up|(?:being|been|was|got) beaten/,
  /(?:kill|murder|shoot|stab) (?:me|us|her|you|(?:my|our|the) (?:kids?|child|children|family|son|daughter))\b|threat\w* to (?:kill|hurt|harm|shoot|stab|burn|beat)|death threat|(?:going to|will|gonna) hurt (?:me|us|her|the)/,
  /threat\w* (?:\w+ ){1,2}with a (?:knife|gun|weapon)|(?:pulled|pointed|held) a (?:knife|gun)/,
  /(?:afraid|scared|terrified|fear\w*) for (?:\w+ ){1,3}(?:life|lives|safety)|in (?:immediate |real |serious )?danger\b(?! of)|(?:not|dont feel|do not feel) safe (?:at home|here|in my|in the house)/,
  /domestic (?:violence|abuse)(?! (?:charge|conviction|record|class))|(?:is|gets|getting|became|become|turned|been|being) (?:\w+ )?violent|physically abus|being abused|kidnapp(?:ed|ing)|abducted|(?:is|been|keeps) stalking|trying to break (?:in\b|down)|locked (?:me|us) in\b/,
  /siddet(?:e|ine)? (?:goru|gordu|gormekte|uygul|maruz|ugr)|aile ici siddet|fiziksel siddet/,
  /dov(?:uyo|du|mus|uld|uluyo|meye|erek|up\b)|dayak (?:at|ye|yi)|darp (?:et|ed)|bicakla(?:di|ndi|mis|yaca)|bogazimi sik|bogmaya|tokat at|tecavuz (?:et|ed)|tecavuze ugra|(?:bana|bize|uzerime|anneme) saldir/,
  /oldur(?:ece|uce|urum|mekle|meye|cem)|olumle tehdi|olum tehdi|(?:silahla|bicakla) (?:\w+ )?(?:tehdit|saldir|kovala|gel|dayan|yuru)|(?:silah|bicak) (?:cek|daya|dogrult)|vuracagim|vururum/,
  /can guvenli[gk]|(?:hayat|can)\w* tehlike|tehlikede|(?:canimdan|hayatimdan) (?:kork|endise)|kapi(?:ma|ya|miza) dayan|kapi(?:mi|yi) (?:kir|zorlu|yumruk|tekme)|(?:cocugumu|kizimi|oglumu|cocuklari\w*) (?:\w+ ){0,2}kacir[dma]|zorla (?:tutu|alikoy)|eve kilitle/,
];

const NOTICES_AND_LAWSUITS = [
  /law ?suit (?:against|was|has|is\b|from|pending)|(?:filed|opened|started|brought|facing|received|got|with|ongoing|pending) (?:a |an |the )?(?:\w+ )?(?:law ?suit|suit\b|court case|case against)/,
  /sued\b|suing (?:me|us|my|our)|(?:is|are|am|im|hes|shes|theyre) sue?ing|(?:taking|took|taken) (?:me|us) to court|(?:has|have|he|she|they|i|wife|husband|ex|landlord) (?:just |already )?filed (?:for |an? )?(?:divorce|custody|eviction|petition|motion)/,
  /summons|summoned|subpoena|indict|arraign|(?:was|were|been|got|just) served|served (?:me|us|with)|(?:was|been|got|being|am|is) charged with|court (?:date|papers?|notice|letter|documents)|divorce (?:papers|petition)/,
  /(?:eviction|official|formal|legal|notary|notari[sz]ed|notarial|termination|dismissal|tax|audit|assessment|penalty|levy|garnishment|foreclosure|enforcement|seizure|default|rejection|refusal|denial|section \d+) (?:notice|letter|warning|notification)/,
  /notice (?:to (?:quit|vacate|appear|pay|leave)|of (?:deficiency|default|intent|assessment|levy|hearing|eviction|termination|enforcement))|demand letter|letter (?:before (?:action|claim)|of (?:demand|claim))|cease (?:and|&) desist|statutory demand|cp ?2000|rfe\b|request for evidence/,
  /(?:letter|notice|papers?|notification|warning) (?:\w+ ){0,3}(?:from|through|via) (?:\w+ ){0,2}(?:court|notary|noter|irs|hmrc|tax|uscis|home office|immigration|migration|prosecutor|enforcement|bailiff|lawyer|attorney|solicitor|law firm)/,
  /(?:court|notary|irs|hmrc|tax office|uscis|prosecutor|lawyer|attorney|solicitor) (?:has |just )?(?:sent|mailed|wrote)|(?:received|got|sent (?:me|us)|handed (?:me|us)) (?:a|an|the) (?:\w+ )?notice|being (?:audited|garnished|evicted|prosecuted)/,
  /ihtarname|ihtar\w* (?:\w+ )?(?:gel|gonder|cek|yolla|al[dm])|tebligat|teblig (?:edil|al|ol|et)|ihbarname|iddianame|celp|celb|cagri kagidi|izaha davet|zorla getir/,
  /dava(?:si|sini|yi)? (?:acti|acmis|acil[dm]i|actik)|dava(?:m|miz|si)? (?:hala |halen )?(?:devam ed|suruyor|var\b|goruluyor)|dava dilekcesi (?:\w+ )?(?:gel|ulas)|actigi (?:\w+ )?dava|(?:mahkemeye|icraya) (?:ver(?:di|mis|il[dm]i)|koy(?:du|mus))/,
  /taki(?:p|bi) (?:baslat|ac)(?:ti|mis|il[dm]i)|sorusturma (?:baslat|ac)(?:ti|mis|il[dm]i)|ifade(?:ye| vermeye| icin) (?:\w+ )?cag|durusma(?:m|miz)|haciz (?:gel[dm]|kon|koy[dm])/,
  /(?:noterden|mahkeme\w*den|savciliktan|dairesinden|icradan|idaresinden|maliyeden|avukat\w*[dt]an) (?:\w+ ){0,3}(?:yazi|kagi[td]|evrak|mektup|zarf|bildirim)|(?:vergi cezasi|ret karari|red karari) (?:gel|kes|veril)/,
];

/** Events that set an urgency level without a date. */
export const EVENT_PATTERNS = {
  high: joinPatterns([...DETENTION, ...SHORT_LIMIT_DOCUMENTS, ...DANGER], 'g'),
  medium: joinPatterns(NOTICES_AND_LAWSUITS, 'g'),
};

// Patterns match normalized text: lower case, with no diacritics or apostrophes.
import { compilePattern } from './patterns.js';

const POLICE =
  /\b(?:polis|jandarma|narkotik|asayis|sivil(?:ler| ekip)|ekipler|bekci|terorle|(?:yabancilar|cocuk|mali) sube|karakol|emniyet(?! kemer)|savci|gbt|cevirme|operasyon|baskin|sorgu(?:ya|da)|uyusturucu)/;
const RELATIVE =
  '(?:oglum|kizim|esim|kocam|karim|kardesim|abim|ablam|babam|annem|arkadasim|nisanlim|sevgilim|yegenim|kuzenim|amcam|dayim|enistem|torunum|cocugum)';
const PERSON_SUBJECT = new RegExp(`\\b${RELATIVE}\\b`);
const PERSON_OBJECT = new RegExp(
  `\\b(?:${RELATIVE}(?:[iu]z)?|ben|biz|on)[iu]\\b`,
);
const AGGRESSOR = new RegExp(
  `\\b(?:${RELATIVE}\\b|babasi|uvey|kayin|komsu|adam|tefeci|ev sahibi|patron|ailem)`,
);
const FOREIGN_STATUS =
  /\b(?:iltica|vize|ikamet|oturma izn|goc idare|yabanci|multeci)/;

const DETENTION = [
  /(?:operasyon|baskin)(?:da|la|unda) (?:\w+ )?(?:alin|aldi|yakalan)|(?:polis|jandarma|icra memur|haciz memur)\w* (?:su ?an\w* )?(?:kapi(?:m|miz)?da|evi ariyor)|alikon(?:ul|du)|alikoy(?:uyor|du)/,
  /(?:savciliga|adliyeye|mahkemeye|hakimlige) sevk|(?:dun|bugun|gece|sabah|az once|aksam) (?:\w+ ){0,3}yakalan[dm]i|(?:karakolda|emniyette) (?:ifade veriyor|sorgu|bekliyor)|(?:karakolda|emniyette)(?=[,.]|$)|kelepcele|serbest birak(?:il)?miyor/,
  /goz ?alti|goz ?altn|nezaret(?:te|e|ten|hane)|tutukl[ua]|yakalama (?:karar|emri)|yakalamasi|idari gozetim/,
  /geri gonderme merkez|ggm|hakkimda (?:arama|yakalama)|aranmam var|aranmasi var/,
  /(?:ceza ?evinde|hapis(?:hane)?[td]e)(?:yim|ki)?\b|(?:ceza ?evine|hapse) (?:girdi|dus(?:tu|mus)|atil[dm]|atti|kon[du]|gonderil[dm]|gotur|alin[dm])/,
  /(?:karakola|emniyete|subeye|merkeze) (?:gotur|alin|aldi|cekti)|(?:karakolda|emniyette|havalimaninda|havaalaninda) (?:tutu[ly]|beklet)|transit bolge|(?:oda|merkez|sube|salon|kapi)\w* (?:tutuluyor|bekletiliyor|tutuyorlar)|(?:ucakla|ulkesine|ulkeme) geri (?:yolla|gonder)\w*[ae]c[ae]|(?:karakolda|emniyette)yi[mz]/,
  /(?:hala|su ?an|su ?anda|beri|gundur|saattir) (?:karakolda|emniyette|iceride)\b/,
  /(?:polis|jandarma)(?:l[ae]r)? (?:\w+ ){0,5}(?:goturdu|goturmus|alip)|(?:oglumu|kizimi|esimi|kardesimi|abimi|babami|annemi|arkadasimi|beni) (?:\w+ ){0,3}(?:polis|jandarma)\w* (?:aldi|almis|yakaladi)|iceri (?:aldi|alindi|atti)/,
  // Common verbs that mean detention only near the police and a person.
  {
    pattern:
      /(?:al(?:di|mis)|gotur(?:du|mus)|yakala(?:di|mis)|topladi)(?:l[ae]r)?\b(?<!(?:ifade|telefon|ehliyet)\w* \w+)|(?:sal|birak)m(?:[iu]yo|a[dm]i)|tutuyo/,
    cues: [POLICE, PERSON_OBJECT],
  },
  {
    pattern:
      /(?:alin|goturul|yakalan)(?:d[iu]|m[iu]s)\b(?<!(?:ifade|telefon|ehliyet)\w* \w+)|sorgulaniyo|tutuluyo/,
    cues: [POLICE, PERSON_SUBJECT],
  },
  // Places of detention, searches and surrender.
  compilePattern`${RELATIVE} (?:\w+ )?(?:iceride|subede|sorguda|adliyede|savcilikta)\b(?! calis)`,
  {
    pattern: /yatiyo/,
    cues: [PERSON_SUBJECT, /\b(?:tahliye|kogus|infaz|hukum|suctan|kapalida)/],
  },
  /mah?pus(?:ta|hane)|teslim ol(?:mam|aca|masi)|(?:ev|yeri|dukkan)\w* arama yap|(?:nobetci mahkeme|hakim)\w* (?:karsisina )?cikar(?:il)?aca/,
  { pattern: /(?:beni|onu) ariyo|araniyorum|bas(?:ti|mis)/, cues: [POLICE] },
  /(?:ekip|polis) (?:oto|arac|araba)\w*(?:a bindir|dayi[mz])|ifade(?:ye| icin) (?:diye )?gotur|tevkif e[td]|kelepce tak|polis(?:in elinde|e teslim e[td])|geri gondermede|hukumlu\b|(?:karakolda|emniyette) (?:gecir|sabahla)/,
  compilePattern`${RELATIVE} (?:\w+ )?(?:saat|gun|hafta|ay)[dt][iu]r iceride`,
];

const SHORT_LIMIT_DOCUMENTS = [
  /odeme ?em(?:ri|ir)|icra emri|tahliye emri|ornek (?:no )?(?:7|10|13)\b|haciz ihbarname/,
  /(?:sinir ?disi|deport) (?:\w+ )?karar|(?:sinir ?disi|deport) (?:edilece|ediliyor|edece|ediyor|edilmek uzere|edilme[ms]in?e karar|etmek istiyor)|terke davet/,
  // Deportation in lay words.
  {
    pattern: /(?:geri (?:gonder|yolla))\w*[ae]c[ae]|deport yaziyo/,
    cues: [FOREIGN_STATUS],
  },
  /(?:ulkeyi|turkiyeyi) terk ?(?:etmem|et\b|edin)|deport (?:ye|ol|ver|cik)[dmt]/,
  /(?:sinir ?disi|deport) islem\w* basla|ilamsiz (?:icra )?taki\w+ (?:tebligat|kagidi)/,
  {
    pattern: /(?:7|yedi) gun/,
    cues: [/\bicra/, /\b(?:kagi[td]|tebligat|zarf|yazi)/],
  },
];

const DANGER = [
  /(?:tehdit|siddet(?!l)|takip ediyor|onunde bekliyor|kapi(?:m|miz)?da|pesimde|pesimi birakm|saldir).{0,80}?\bkork(?:u|ma)|kork(?:uyoru).{0,60}?\btehdit|eve (?:gitmeye|donmeye) kork|zarar vere?(?:cek diye|mesinden) kork|siddet magdur|istismar (?:ediyor|ediliyor)|rehin (?:al|tut)/,
  /siddet(?:e|ine)? (?:var\b|goru|gordu|gormekte|uygul|maruz|ugr)|aile ici siddet|fiziksel siddet/,
  /dov(?:uyo|du|mus|uld|uluyo|meye|erek|up\b)|dayak (?:at|ye|yi)|darp (?:et|ed)|bicakla(?:di|ndi|mis|yaca|makla|maya|rim)|(?:vurmak|dovmek|yakmak|zarar vermek)l[ae] tehdit|bogazim(?:i sik|a saril|a yapis)|bogmaya|tokat at|tecavuz (?:et|ed)|tecavuze ugra|(?:bana|bize|uzerime|karnima|sirtima|yuzume|kafama|gozume|oglumu?z?a|kizimi?z?a|kardesime|anneme|cocuguma|cocuklar\w*a) (?:\w+ )?(?:saldir|vur[dum]|el kaldir|yumruk|tekme)/,
  /oldur(?:ece|uce|urum|mekle|meye|cem)|olumle tehdi|olum tehdi|(?:silahla|bicakla) (?:\w+ )?(?:tehdit|saldir|kovala|gel|dayan|yuru|bekl|kapi)|(?:silah|bicak) (?:cek|daya|dogrult)|vuracagim|vururum/,
  /can guvenli[gk]|(?:hayat|can)\w* tehlike|tehlikede|(?:canimdan|hayatimdan) (?:kork|endise)|kapi(?:ma|ya|miza) dayan|kapi(?:mi|yi) (?:kir|zorlu|yumruk|tekme)|(?:cocugumu|kizimi|oglumu|cocuklari\w*) (?:\w+ ){0,2}kacir[dma]|zorla (?:tutu|alikoy)|(?:eve|odaya) (?:kilitle|kapat|hapset)/,
  // Physical acts and injuries.
  {
    pattern:
      /(?:burnu|kolu|kaburga|disi|cene|kafa|parmagi)m[iu] (?:kir|yar)(?:d[iu]\b|aca)|(?:sacim|yerlerde)\w* (?:\w+ )?(?:surukl|cek|yol[du])|mosmor|morluk|morart|hirpal|tekmeledi|yumrukla|tartakla|beni (?:\w+ )?it(?:ti|iyo)|(?:uzeri|ustu)me (?:\w+ )?(?:sur[dm]|yuru|firlat)|(?:kafama|yuzume) (?:\w+ ){0,2}(?:vur|firlat)|zorla (?:evlendir|iliski)/,
    cues: [AGGRESSOR],
  },
  // Stalking and threats.
  {
    pattern:
      /pesimi birakm|(?:beni|bizi) (?:\w+ ){0,2}(?:takip ediyo|vuraca|yakaca|kesece)|yolumu kes|(?:ev|kapi|yeri)\w* onunde bekl/,
    cues: [AGGRESSOR],
  },
  /gebert|kezzap|kursunla|yasatma(?:m\b|yaca)|(?:kafa|bacag|ayag|topug)\w*a sik(?:ar|aca|ti)|(?:evi|evimi\w*|dukkani\w*|seni|sizi) (?:yak|kes|gom)(?:[ae]r[iu]m|[ae]c[ae])|siginma ?evi|uzaklastirma\w* (?:\w+ ){0,2}(?:ragmen|ihlal)/,
  {
    pattern: /(?:evimi|adresimi|yerimi) (?:bil|bul|ogren)|silahli/,
    cues: [/\b(?:tehdit|bas(?:ti|mis)|adamlar)/],
  },
  // Child abuse and abduction.
  {
    pattern: /dokun(?:uyo|mus|du)|taciz(?:e ugr| ed| et)|istismar/,
    cues: [/\b(?:kizim|oglum|cocugum|yegenim)/],
  },
  /cocu(?:gu|gumu|gumuzu|klari) (?:\w+ ){0,2}(?:kacir|alip (?:kac|kaybol))/,
  // Assault, flight and intimidation.
  /tokatla(?:di|yor)|iskence (?:yap|ed|gor)|(?:bana|bize|evimi?z?e|uzerime) (?:\w+ )?ates (?:e[td]|ac)|zarar veririm|oldurmesinden|olusun\b|kendini olmus bil|(?:banyoya|odaya|tuvalete) saklandi[mk]|(?:kocam|esim|babam|ailem)d[ae]n kac(?:tim|iyorum)|hastanelik e[td]|darp raporu al[dm]|oldurce|(?:acil\w* (?:uzaklastirma|koruma karar))|(?:tefeci|mafya|cete)\w* (?:\w+ ){0,2}tehdit ed/,
  {
    pattern:
      /(?:silah|bicak|mermi) (?:foto|resm)|ev(?:im)?e zorla gir|kolumu buk|yuzume tukur|evden cikmama izin/,
    cues: [AGGRESSOR],
  },
];

const NOTICES_AND_LAWSUITS = [
  /ihtarname|ihtar\w* (?:\w+ )?(?:gel|gonder|cek|yolla|al[dm])|tebligat|teblig (?:edil|al|ol|et)|ihbarname|iddianame|celp|celb|cagri kagidi|izaha davet|zorla getir/,
  /dava(?:si|sini|yi)? (?:acti|acmis|acil[dm]i|actik)|dava(?:m|miz|si)? (?:hala |halen )?(?:devam ed|suruyor|var\b|goruluyor)|dava dilekcesi (?:\w+ )?(?:gel|ulas)|actigi (?:\w+ )?dava|(?:mahkemeye|icraya) (?:ver(?:di|mis|il[dm]i)|koy(?:du|mus))/,
  /taki(?:p|bi) (?:baslat|ac)(?:ti|mis|il[dm]i)|sorusturma (?:baslat|ac)(?:ti|mis|il[dm]i)|ifade(?:ye| vermeye| icin) (?:\w+ )?cag|durusma(?:m|miz)|haciz (?:gel[dm]|kon|koy[dm])/,
  /(?:noterden|mahkeme\w*den|savciliktan|dairesinden|icradan|idaresinden|maliyeden|avukat\w*[dt]an) (?:\w+ ){0,3}(?:yazi|kagi[td]|evrak|mektup|zarf|bildirim)|(?:vergi cezasi|ret karari|red karari) (?:gel|kes|veril)/,
  /(?:karari?|ceza(?:si)?|yazi(?:si)?|davet\w*) gel[dm]|sari zarf|icralik ol[dm]|icra dosyasi (?:\w+ )?(?:var|gorun|acil|cik)|(?:bloke|serhi?|haciz) (?:kon|koy|uygulan)[dmu]|dava et(?:ti|mis)|inceleme\w* basla[dt]|(?:savciliga|karakola) (?:\w+ )?sikayet et(?:ti|mis)(?:ler)?\b|ifade vermem|(?:uzlastirmaci|arabulucu)\w* ara[dm]/,
  { pattern: /red+edil[dm]|iptal edil[dm]/, cues: [FOREIGN_STATUS] },
  /(?:mahkeme|icra) (?:kagi[td]|evrak)|mahkemeye cagi?r|resmi yazi|noterden (?:\w+ )?uyari|dilekcesi (?:gel|gonder)[dm]|hakkimda (?:sorusturma|sikayet) var|yasal taki\w+ basla|yargilan(?:iyor|di)/,
];

export const TURKISH_EVENTS = {
  high: [...DETENTION, ...SHORT_LIMIT_DOCUMENTS, ...DANGER],
  medium: NOTICES_AND_LAWSUITS,
};

import { assessUrgency } from './assessUrgency';

// A Monday.
const NOW = new Date('2027-02-01T10:00:00+03:00');
const getUrgency = (text, now = NOW) => assessUrgency(text, { now }).urgency;

it.each([
  ['Duruşmam 05.02.2027 tarihinde', 'high'],
  ['The hearing is on 8/2/27', 'high'],
  ['The hearing is on 09/02/2027', 'medium'],
  ['The hearing is on 03.03.2027', 'medium'],
  ['The hearing is on 04.03.2027', 'low'],
  ['My court date is 2/15/2027', 'medium'],
  ['The appeal is due 2027-02-03', 'high'],
  ['Son gün 04.02, ne yapmalıyım', 'high'],
])('reads a numeric date: %s is %s', (text, expected) => {
  expect(getUrgency(text)).toBe(expected);
});

it.each([
  ["20 Şubat'ta duruşma var", 'medium'],
  ['3 subatta mahkemem var avukat bulamadim', 'high'],
  ["Duruşma 4 Şubat'a ertelendi", 'high'],
  ["Duruşmam 4 Şubat'ta, avukatım dosyayı bıraktı", 'high'],
  ["Ayın 5'ine kadar evi boşaltmam lazım", 'high'],
  ['My hearing is on Feb. 5', 'high'],
  ['The trial was set for the 4th of February', 'high'],
  ['I got a hearing on February 3rd', 'high'],
  ['My permit expires on 25 February 2027', 'medium'],
  ['I have to be out by the 6th', 'high'],
  ['The hearing is on 15 June', 'low'],
  ['The reply is due on the fourth of February', 'high'],
  ['The deadline is February the twenty-first', 'medium'],
  ['Temyiz süresi şubatın on beşinde doluyor', 'medium'],
  ['Ayın dördüne kadar itiraz etmem gerekiyor', 'high'],
])('reads a date in words: %s is %s', (text, expected) => {
  expect(getUrgency(text)).toBe(expected);
});

it.each([
  ['Cumaya kadar itiraz etmem gerekiyor', 'high'],
  ['Perşembe günü duruşmam var', 'high'],
  ['Çarşamba gününe kadar evden çık dedi', 'high'],
  ['Yarın ifade vermeye gideceğim', 'high'],
  ['İtiraz için bugün son gün', 'high'],
  ['Haftaya cuma duruşma var', 'medium'],
  ['Ay sonuna kadar evi boşaltmamı istiyor', 'medium'],
  ['I must answer the court by Thursday', 'high'],
  ['My landlord told me to be out by Friday', 'high'],
  ['The bailiffs are coming on Wednesday', 'high'],
  ['court is tommorow and i have no lawyer', 'high'],
  ['The deadline is today', 'high'],
  ['My visa expires this week', 'high'],
  ["Can I still stop Thursday's eviction?", 'high'],
  ['Pazartesiki duruşmaya gidemeyeceğim', 'high'],
  ['I have to move out by the end of the month', 'medium'],
])('reads a relative day: %s is %s', (text, expected) => {
  expect(getUrgency(text)).toBe(expected);
});

it.each([
  ['1 hafta içinde cevap vermemi istediler', 'high'],
  ['Ev sahibi üç gün içinde çık dedi', 'high'],
  ['48 saat içinde ödemezsem haciz gelecekmiş', 'high'],
  ['İtiraz süresinin dolmasına 2 gün kaldı', 'high'],
  ['5 gün sonra duruşmam var', 'high'],
  ['7 (yedi) günlük süre verildi', 'high'],
  ['On beş gün içinde cevap vermem gerekiyor', 'medium'],
  ['30 gün süre verdiler', 'medium'],
  ['I have seven days to respond', 'high'],
  ['I have eight days to respond', 'medium'],
  ['They gave me 48 hours', 'high'],
  ['I found a 3-day notice on my door', 'high'],
  ['My visa expires in 5 days', 'high'],
  ['They demanded payment within 5 business days', 'high'],
  ['The hearing is in two weeks', 'medium'],
  ['I must reply within twenty-one days', 'medium'],
  ['They gave me 60 days to move', 'low'],
  ['I must object within 30 days from today', 'medium'],
  ['I have two and a half weeks to pay', 'medium'],
  ['İki buçuk hafta içinde ödemem gerekiyor', 'medium'],
])('reads a period: %s is %s', (text, expected) => {
  expect(getUrgency(text)).toBe(expected);
});

it.each([
  'I received the letter 25 days ago. It says I have 30 days to appeal.',
  "Karar 20 Ocak'ta tebliğ edildi, 15 gün içinde itiraz etmem gerekiyor",
])('subtracts the days since the notice arrived: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each([
  '3 gün önce telefon aldım, ekranı bozuk çıktı',
  '15.01.2027 tarihinde işten çıkarıldım',
  'Cuma günü işten çıkarıldım, tazminat istiyorum',
  "Geçen yıl 3 Şubat'ta evlendik",
  'Telefon 2 gün içinde bozuldu, iade etmek istiyorum',
  'I was fired last Friday and need to know my rights',
  'On Friday I was fired, what do I have to do',
  'The laptop broke within 3 days and they will not refund it',
  'I bought the car on 5 February 2026',
])('ignores a past date: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'I work six days a week without overtime pay',
  'I have to work Monday to Friday and every Saturday',
  'I have 5 days of unused leave',
  'I gave my two weeks notice and they kept my bonus',
  'Haftada 6 gün, günde 12 saat çalışıyorum',
  '14 gün yıllık iznim var, kullandırmıyorlar',
  'Maaşımın 1/2 kadarını ödemek zorunda mıyım',
  'Cumartesi günleri çalışmak zorunda mıyım',
  'Yarın hava nasıl?',
])('ignores a time that is not a deadline: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it('counts from the date in Türkiye, not in UTC', () => {
  const justAfterMidnight = new Date('2027-01-31T21:30:00Z');

  expect(getUrgency('Duruşma 08.02.2027', justAfterMidnight)).toBe('high');
});

it('reads a January date in December as next year', () => {
  const now = new Date('2026-12-30T10:00:00+03:00');

  expect(getUrgency('The hearing is on 4 January', now)).toBe('high');
});

it.each([
  'court 2moro',
  'arraignment wed 9am',
  'they said pay up in 48h or else',
  'bailiffs are coming in the morning',
  'my appeal time is almost up',
  'pzt ye kadar ödemem lazım',
  'istinaf süresi dolmak üzere',
  'duruşma bu çarşambaya alındı',
])('rates an informally worded close deadline high: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it('takes the earlier future reading of a date that may be month-first', () => {
  expect(getUrgency('the response is due 2/5')).toBe('high');
});

it('does not read "we\'d" as Wednesday', () => {
  expect(getUrgency("We'd have to pay for the repair")).toBe('low');
});

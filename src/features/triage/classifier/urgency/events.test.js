import { assessUrgency } from './assessUrgency';

const NOW = new Date('2027-02-01T10:00:00+03:00');
const getUrgency = text => assessUrgency(text, { now: NOW }).urgency;

it.each([
  'KARDEŞİM DÜN GECE GÖZALTINA ALINDI',
  'abim 3 aydir tutuklu ne zaman cikar',
  'Eşimi polisler sabah evden alıp götürdü',
  'Oğlum göz altında, haber alamıyoruz',
  'Babam tutuklandı avukatımız yok',
  'Nişanlım geri gönderme merkezinde tutuluyor',
  'Arkadaşım dünden beri karakolda',
  'Hakkımda yakalama kararı çıkmış',
  'Oğlumu nezarethaneye attılar',
  'Eşim iki yıl önce tutuklandı, hâlâ içeride',
  'Kardeşim gözaltında mı bilmiyorum, ulaşamıyorum',
  'My son was arrested last night',
  'my husband got arested and i dont know where he is',
  'I did not know he was arrested until today',
  'He was not violent but was arrested anyway',
  'ICE took my husband this morning',
  'My brother is being held at the police station',
  'My dad is in jail and we cannot afford bail',
  'The police have my daughter in custody',
  'There is a warrant out for me',
  'He was arrested years ago and was arrested again yesterday',
  'They came without a warrant and arrested my wife',
  'Nobody was hurt but my friend was detained',
])('rates detention or an arrest high: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each([
  'icra dairesinden odeme emri geldi',
  'Ödeme emri geldi böyle bir borcum yok',
  'Hakkımda sınır dışı kararı verildi',
  'eşime deport kararı çıktı',
  'I received a payment order from the enforcement office',
  'They handed me a deportation decision',
  'My wife is about to be deported',
])('rates a document with a short time limit high: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each([
  'Kocam beni dövüyor',
  'Eski eşim beni öldürmekle tehdit ediyor',
  'Can güvenliğim yok',
  'Eşimden şiddet görüyorum',
  'Dün gece eşim bana vurdu, çok korkuyorum',
  'My husband hit me last night',
  'My ex says he will kill me',
  'I am scared for my life',
  'I do not feel safe at home',
  'He is outside my door with a knife',
])('rates violence or danger high: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each([
  'Noterden ihtarname geldi',
  'Eşim boşanma davası açmış',
  'Mahkemeden bir kağıt geldi',
  'Vergi dairesinden ceza ihbarnamesi aldım',
  'Banka beni icraya vermiş',
  'I am being sued by a credit card company',
  'I was served with divorce papers',
  'I got a letter from the tax office',
  'My landlord sent an eviction notice',
  'My former partner filed a lawsuit',
])('rates an official notice or a lawsuit medium: %s', text => {
  expect(getUrgency(text)).toBe('medium');
});

it.each([
  'Nobody was arrested, I only want to ask about a fine',
  "I wasn't arrested or detained",
  'I have never been arrested',
  'There was no arrest',
  'The police did not arrest him',
  'I have not received any payment order',
  'He has never hit me, we just grew apart',
  'Kimse gözaltına alınmadı, sadece para cezası yazıldı',
  'Gözaltı ya da tutuklama olmadı',
  'Kardeşim tutuklanmadı',
  'Tutuklu değilim',
  'Henüz ödeme emri gelmedi',
  'İhtarname falan yok',
  'Eşim şiddet uygulamıyor ama anlaşamıyoruz',
])('ignores a negated event: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'I was arrested ten years ago and want to clear my record',
  'I was arrested in 2015 for shoplifting',
  '8 yıl önce gözaltına alınmıştım, sicilimde çıkar mı',
])('ignores an event of years ago: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'I was charged with theft but the case was dismissed',
  'Hakkımda soruşturma açılmıştı, takipsizlik çıktı',
])('ignores a concluded case: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'I am being sued although the charges were dropped',
  'Bana yeni dava açıldı, eski dosya kapandı',
  'Hakkımda dava açıldı, ortağım beraat etti',
])('counts a lawsuit beside another case that is concluded: %s', text => {
  expect(getUrgency(text)).toBe('medium');
});

it.each([
  'I suppose they arrested my son, he is not answering',
  'Eşim beni öldürecek gelirsem',
])('counts an event that only resembles a hypothesis: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each([
  'I have not received a summons, he put his hands round my neck last night',
  'He was not arrested but he put his hands round my neck',
])('finds danger in the clause after a negated event: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each([
  'Can I be arrested for an unpaid loan?',
  'Borç yüzünden tutuklanır mıyım?',
  'If I were ever arrested, would I get an interpreter?',
  'Bir gün gözaltına alınırsam aileme haber verirler mi?',
])('ignores a hypothetical event: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'My father died of a cardiac arrest',
  'We agree on joint custody of the children',
  'Dövizle kira sözleşmesi yapılabilir mi',
])('ignores a word that only resembles an event: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'police caught my nephew shoplifting',
  'they locked my brother up on saturday',
  'my asylum was refused and they will send me back',
  'he dragged me by my hair',
  'ex broke the restraining order and showed up at my house',
  'oğlumu narkotik aldı',
  'babam iki haftadır içeride',
  'ülkeyi terk etmem istendi',
  'kocam burnumu kırdı',
  'kafana sıkarım dedi',
])('rates an urgent event in lay words high: %s', text => {
  expect(getUrgency(text)).toBe('high');
});

it.each(['kardeşimi salmıyorlar karakoldan', 'eski kocam peşimi bırakmıyor'])(
  'rates an event that is negative only in form high: %s',
  text => {
    expect(getUrgency(text)).toBe('high');
  },
);

it.each(['my uncle got detaind', 'got a paymnet order', 'esim tutklandi'])(
  'rates a misspelled event high: %s',
  text => {
    expect(getUrgency(text)).toBe('high');
  },
);

it('finds a Turkish document name in English text', () => {
  expect(getUrgency('The postman left an odeme emri for me')).toBe('high');
});

it.each([
  'I took my son to school',
  'The police took my laptop',
  'Oğlumu okuldan annesi aldı',
])('ignores a verb without its cue or object: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

it.each([
  'customs detained my parcel',
  'my money is locked up in the company',
  'cezaevinde gardiyanım mesai alamıyorum',
  'ödeme emri nedir',
])('ignores event words with another meaning: %s', text => {
  expect(getUrgency(text)).toBe('low');
});

export const family = {
  decisive: `
    6284, aile hukuku, aile konut, aile mahkeme, anlaşmalı boşan, babalık dava, boşanabil, boşanaca,
    boşanır, boşanıyor, boşanma, boşanma dava, boşanmada, boşanmak, boşansa, çekişmeli,
    çocuk teslim, düğün altın, düğün takı, düğünde takıl, edinilmiş mal, eve dön ihtar, evlat edin,
    evliliğin iptal, evlilik birlik, evlilik sözleşme, iddet, iştirak nafaka, katılma alacak,
    katkı payı alacak, kişisel ilişki, koruyucu aile, mal ayrılık, mal paylaşım dava, mal rejim,
    nafaka, nesep, nişan at, nişan boz, nişanı at, nişanı boz, şahsi ilişki, şahsi münasebet,
    şiddetli geçimsiz, soy bağ, soybağ, tanıma tenfiz, tanıma ve tenfiz, tedbir nafaka, vasi tayin,
    velayet, yoksulluk nafaka, zina, ziynet
  `,
  strong: `
    166 3, ağır kusur, aile içi şiddet, ailesinin evine, ailesinin yanına, aldat, altınlarım,
    artık değer, aylık evli, ayrı yaşı, ayrılık karar, ayrılıyoruz, baba evi, babalık,
    babasının evine, başka bir adam, başka bir kadın, başka kadın, bekar görün, biyolojik, bohça,
    boşadı, boşamak, boşan, çeyiz, çocuğu bana, çocuğu göster, çocuğu kaçır, çocuğu ver,
    çocuğumu al, çocuğumu gör, çocuğumu göster, çocuğumu kaçır, çocuğumun babası, çocuğun annesi,
    çocuğun babası, çocuk esirgeme, çocuk görme, çocuk kimde, çocukla görüş, çocuklar kimde,
    çocukları göster, çocuklarımı gör, çocuklarımı göster, değer artış payı, dini nikah, dna,
    eş rıza, eşim başka, eşim beni, eşim dava, eşim döv, eşim evi, eşimden ayrı, eşimin ailesi,
    eşimle anlaş, eşimle aram, eşimle ayrı, eşit kusur, eski eş, eski hanım, eski karı, eski koca,
    evden kovdu, evi terk, evlatlık, evlenme izn, evliliği, evliliğim, evlilik cüzdan, evlilik dışı,
    fiili ayrılık, geçimsiz, gerçek babam, görümce, görüş gün, haysiyetsiz, ihanet, imam nikah,
    isim değişik, kades, kadın sığınma, karım beni, kayınbaba, kayınpeder, kayınvalide, kaynana,
    kaynım, kişisel mal, kısıtlan, kızımın babası, kızlık soyad, kocam beni, kocam döv,
    koruma karar, kuma$, kütük, mal ortaklık, mal paylaşım, mehir, mehr, metres, müşterek çocuk,
    nafaka artır, nişanlım ayrıl, nüfus kayd, nüfusa işlet, nüfusuma al, nüfusuna al,
    oğlumun babası, ortak çocuk, öz annem, öz babam, pedagog, pek kötü muamele, resmi nikah,
    sadakat, senedir evli, senelik evli, sevgilisi, şiddet gör, şiddet uygula, sığınma ev, şönim,
    sosyal inceleme, soyad, takıları, tek celse, terk ihtar, tmk 166, torunumu gör, üvey baba,
    uzaklaştırma, vasi$, vasiliği, vasilik, vasisi, vesayet, yardım nafaka, yaş büyüt, yatılı kal,
    yıldır evli, yıllık evli, yuvam, yüzüğü at
  `,
  moderate: `
    altınlar, ayrılmak, barış, bilezik, çocuğum, çocuğun, çocuklarım, damat, eşim, evlen, evli,
    evlilik, gelin$, ilişkisi, karım, karısı, kayyım, kayyum, kocam, kocası, kürtaj, kusurlu,
    manevi tazminat, nikah, nişan, ortak konut, protokol, şiddet, sosyal hizmet, takılar, tenfiz
  `,
  weak: `
    aile, annesi, babası, bebek, çocuk, düğün, eşi$, eşin, ev hanım, hamile, huzur, ilişki, kıskanç,
    kızım, oğlum, psikolojik, sevgili, tedbir, yaşında
  `,
};

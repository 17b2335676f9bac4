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
    aile içi şiddet, ailesinin evine, ailesinin yanına, aldat, altınlarım, aylık evli, ayrı yaşı,
    ayrılıyoruz, baba evi, babalık, babasının evine, başka bir adam, başka bir kadın, başka kadın,
    biyolojik, bohça, boşadı, boşamak, boşan, çeyiz, çocuğu göster, çocuğu kaçır, çocuğumu al,
    çocuğumu gör, çocuğumu göster, çocuğumu kaçır, çocuğumun babası, çocuğun annesi, çocuğun babası,
    çocuk esirgeme, çocukları göster, çocuklarımı gör, çocuklarımı göster, değer artış payı,
    dini nikah, dna, eş rıza, eşim beni, eşim döv, eşimden ayrı, eşimle ayrı, eski eş, eski hanım,
    eski karı, eski koca, evi terk, evlatlık, evlenme izn, evliliği, evliliğim, evlilik dışı,
    geçimsiz, gerçek babam, görüş gün, ihanet, imam nikah, isim değişik, kadın sığınma, karım beni,
    kayınbaba, kayınpeder, kayınvalide, kaynana, kişisel mal, kısıtlan, kızımın babası,
    kızlık soyad, kocam beni, kocam döv, koruma karar, kütük, mal paylaşım, mehir, mehr, metres,
    müşterek çocuk, nişanlım ayrıl, nüfus kayd, nüfusuma al, nüfusuna al, oğlumun babası,
    ortak çocuk, öz annem, öz babam, pedagog, resmi nikah, sadakat, senedir evli, senelik evli,
    şiddet gör, şiddet uygula, sığınma ev, sosyal inceleme, soyad, takıları, tek celse,
    torunumu gör, uzaklaştırma, vasi$, vasiliği, vasilik, vasisi, vesayet, yaş büyüt, yıldır evli,
    yıllık evli, yuvam, yüzüğü at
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

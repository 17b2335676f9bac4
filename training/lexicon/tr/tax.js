export const tax = {
  decisive: `
    6183, basit usul, damga vergi, defterdar, değer artış kazan, emlak vergi, gelir idare,
    gelir vergi, genç girişimci, gerçek gider, gib$, gmsi, götürü gider, gvk, hazır beyan,
    ihbar ikramiye, intikal vergi, izaha davet, kdv, kdv iade, kira beyan, kira gelir,
    kurumlar vergi, maliye$, maliyeden, maliyeye, matrah, miras vergi, mtv, muhtasar, mükellef,
    naylon fatura, ötv, özel esas, özel usulsüz, sahte fatura, stopaj, tapu harc, tarh$, tarhiyat,
    taşıtlar vergi, tevkifat, usulsüzlük ceza, veraset beyanname, veraset ve intikal, veraset vergi,
    vergi, vergi borc, vergi ceza, vergi daire, vergi dairesi hac, vergi iade, vergi incele,
    vergi kaçak, vergi levha, vergi mahkeme, vergi suç, vergi ziya, vuk$
  `,
  strong: `
    amme alacak, amortisman, arızi kazanç, ba bs, bandrol, beyan ed, beyan et, beyan ver, beyanname,
    bsmv, çevre temizlik, ceza ihbarname, çifte vergi, değerli konut, dijital vergi, düşük göster,
    düzeltme beyan, düzeltme talep, e arşiv, e defter, e fatura, e haciz, enflasyon düzeltme,
    engelli araç, esnaf muaf, fiş kes, gayrimenkul sermaye, geçici vergi, gecikme zam, gerçek usul,
    gider göster, gider yaz, gümrük, hasılat, ihtirazi kayıtla beyan, iktisap tarih, ilan reklam,
    ilişik kesme, imei kayıt, istisna, kamu alacak, kayıt dışı, koda al, koda gir, mahsup,
    mali müşavir, maliyeci, maliyede, maliyenin, matrah artır, menkul sermaye, muafiyet, muhasebeci,
    mükellefiyet, örtülü kazanç, pişmanlıkla, randıman, rayiç, resen terk, serbest meslek, smiyb,
    tahakkuk, takdir komisyon, terkin, ticari kazanç, transfer fiyat, vergi aff, vergi tekniği,
    vtr$, yazar kasa, yazarkasa, ymm, yoklama
  `,
  moderate: `
    beyan, defter, fatura kes, gecikme faiz, geliri, harç$, harcı, ihbarname, kazanç, kripto, muaf,
    müfettiş, pos$, resen, şahıs şirket, tecil, yapılandır, youtube
  `,
  weak: `
    bağkur, belediye, borsa, ceza kes, döviz, fatura, gelir$, gelirler, gider, inceleme, kapanış,
    mali$, muhasebe, oran, uzlaşma
  `,
};

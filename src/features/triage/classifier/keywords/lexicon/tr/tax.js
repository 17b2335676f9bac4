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
    amme alacak, bandrol, beyan ed, beyan et, beyan ver, beyanname, bsmv, ceza ihbarname,
    düşük göster, e arşiv, e defter, e fatura, e haciz, engelli araç, fiş kes, gecikme zam,
    gider göster, gider yaz, gümrük, hasılat, iktisap tarih, ilişik kesme, imei kayıt, istisna,
    kamu alacak, kayıt dışı, mahsup, mali müşavir, maliyeci, maliyede, maliyenin, muafiyet,
    muhasebeci, randıman, rayiç, serbest meslek, tahakkuk, takdir komisyon, terkin, yazar kasa,
    yazarkasa, ymm, yoklama
  `,
  moderate: `
    beyan, defter, fatura kes, geliri, harç$, harcı, ihbarname, kazanç, kripto, muaf, müfettiş,
    pos$, resen, şahıs şirket, tecil, yapılandır, youtube
  `,
  weak: `
    bağkur, belediye, borsa, ceza kes, döviz, fatura, gelir$, gelirler, gider, inceleme, kapanış,
    mali$, muhasebe, oran, uzlaşma
  `,
};

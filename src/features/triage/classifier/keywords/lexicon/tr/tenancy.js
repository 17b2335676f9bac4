export const tenancy = {
  decisive: `
    alt kira, depozit, depozito, dükkan sahip, ev$ sahip, evsahip, ihtiyaç nedeniyle tahliye,
    iki haklı ihtar, kira akd, kira alacak, kira artış, kira bedel, kira borc, kira dönem,
    kira hukuku, kira kontrat, kira sözleşme, kira tespit, kira uyarla, kira zam, kiracı,
    kirada otur, kiraları, kiramı, kirasını, kiraya veren, kirayı, örnek 13, tahliye dava,
    tahliye emri, tahliye ihtar, tahliye taahhü, tahliye talepli
  `,
  strong: `
    aidat, anahtar teslim, anahtarı teslim, aynı evde otur, çıkmamı ist, çıkmamızı ist, ciro kira,
    daire sahip, daire tut, daireyi boşalt, demirbaş, dükkanı boşalt, emlakçı, eşyalı, ev$ arkadaş,
    ev$ tut, evden çık, evi boşalt, evi göster, evi satıyor, evi sattı, evi tut, evimden çık,
    evin sahip, hava parası, icar, kira, kira öde, kiralanan, kiralık, kiraya ver, kontrat,
    mal sahip, mecur, mülk sahip, oturacağ, oturacak, oturduğum daire, oturduğum ev, oturduğumuz ev,
    senedir otur, tahliye, tefe$, tüfe$, üfe$, uzama süre, yeni malik, yıldır otur, yüzde 25,
    zam oran
  `,
  moderate: `
    alt kat, apart$, apartman, badana, boşalt, boya, dairede$, daireden, dairem, dairenin, daireye,
    daireyi, fuzuli, kat malik, kat mülkiyet, kentsel dönüşüm, kilit, kombi, küf$, oturmakta,
    oturuyor, rutubet, site yönetim, su akıt, su sız, taşınaca, taşındı, taşınma$, taşınmak,
    tesisat, üst kat, yönetici, zam yap, zam$, zamlı, zammı
  `,
  weak: `
    anahtar, artış, balkon, banyo, bina, çatı, daire$, doğalgaz, dükkan, elektrik, ev$, evde$,
    evden, eve$, evi$, evin$, gürültü, hasar, ihtar, ihtiyaç, komşu, konut, tadilat
  `,
};

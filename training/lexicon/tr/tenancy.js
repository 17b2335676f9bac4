export const tenancy = {
  decisive: `
    alt kira, depozit, depozito, dükkan sahip, ev$ sahip, evsahip, ihtiyaç nedeniyle tahliye,
    iki haklı ihtar, kira akd, kira alacak, kira artış, kira bedel, kira borc, kira dönem,
    kira hukuku, kira kontrat, kira sözleşme, kira tespit, kira uyarla, kira zam, kiracı,
    kirada otur, kiraları, kiramı, kirasını, kiraya veren, kirayı, örnek 13, tahliye dava,
    tahliye emri, tahliye ihtar, tahliye taahhü, tahliye talepli
  `,
  strong: `
    10 yıllık uzama, aidat, anahtar teslim, anahtarı teslim, aynı evde otur, çatılı işyeri,
    çık diyor, çıkmamı ist, çıkmamızı ist, ciro kira, daire sahip, daire tut, daireyi boşalt,
    daireyi kirala, demirbaş, dükkan kirala, dükkanı boşalt, dükkanı kirala, emlakçı, emsal kira,
    erken tahliye, eşyalı, ev$ arkadaş, ev$ kirala, ev$ tut, evden at, evden çık, evi boşalt,
    evi göster, evi kirala, evi satıyor, evi sattı, evi tut, evimden çık, evin sahip, güvence bedel,
    hak ve nesafet, hava parası, hor kullan, icar, işyeri ihtiyac, kira, kira öde, kiralanan,
    kiralık, kiraya ver, kontrat, konut ihtiyac, konutta ödemeli, makul süre kira, mal sahip, mecur,
    mülk sahip, olağan kullanım, on yıllık uzama, oturacağ, oturacak, oturduğum daire, oturduğum ev,
    oturduğumuz ev, rayiç kira, senedir otur, tahliye, tbk 344, tbk 347, tbk 350, tefe$,
    tevdi mahal, tüfe$, üfe$, uzama süre, yan gider, yeni malik, yeniden kiralama, yıldır otur,
    yüzde 25, zam oran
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

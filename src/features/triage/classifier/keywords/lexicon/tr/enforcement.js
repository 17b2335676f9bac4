export const enforcement = {
  decisive: `
    89 1, aciz belge, aciz vesika, borca itiraz, dosya borc, fiili hac, haciz, haciz ihbarname,
    hacz, hacze, icra, icra avukat, icra ceza, icra daire, icra dosya, icra mahkeme, icra müdür,
    icra takip, icra tehdid, icradan sat, icralık, icraya ver, iflas, ihalenin fesh, iik, ilamlı,
    ilamsız, imzaya itiraz, istihkak, istirdat, itirazın iptal, itirazın kaldırıl, kambiyo takip,
    kanuni takip, kapak hesab, kıymet takdir, konkordato, maaş hac, maaşıma hac, maaşına hac,
    mal beyan, menfi tespit, meskeniyet, ödeme emir, ödeme emri, örnek 10, örnek 7, paraya çevril,
    sıra cetvel, taahhüdü ihlal, taahhüt ihlal, tahsil harc, takibe düş, takibe itiraz,
    takibi başlat, takip başlat, tasarrufun iptal, tazyik hap, varlık şirket, varlık yönetim,
    yasal takip, yeddiemin, yedi emin, yediemin
  `,
  strong: `
    1 4, açık artırma, alacağımı, alacaklı, araç yakalama, aracım bağlan, asıl alacak, avukata ver,
    avukatlık büro, avukatlık ol, banka borc, bankalara borc, bankaya borc, bloke, bono, borç al,
    borç para, borç sorgu, borç ver, borçlarım, borçlu, borcu yoktur, borcum, borcunu öde,
    borcunu verm, derkenar, dörtte bir, dosya hesab, dosya kapan, dosya masraf, dosyayı kapat,
    e satış, elden borç, findeks, hukuk büro, idari takip, ihtiyati hac, ipotek, kara liste,
    kart borc, kartı borc, kefalet, kefil, kredi borc, kredi not, maaş kesinti, mal kaçır, muhafaza,
    müzekkere, ödeme taahhü, ödeyemedi, ödeyemiyor, ödünç, paramı alam, parayı ödemiyor, rehin,
    rehn, satış talep, senet, tahsil ed, tahsil et, takip aç, takip kesin, takip talep, takipte,
    temlik, üzerimde mal, üzerime kayıtlı, üzerine kayıtlı, yakalama şerh, yakalamalı
  `,
  moderate: `
    alacağı, alacak$, ana para, anapara, borç, çilingir, emekli maaş, faiz, feri, ihale,
    karşılıksız, kredi, maaş hesab, mal varlık, malvarlık, muvafakat, ödeme plan, şerh, tahsil,
    takip, taksitlendir, temerrüt, vekalet ücret, yapılandır, yenileme, zaman aşım, zamanaşım
  `,
  weak: `
    banka, dosya, eşyalar, hesabım, hesaplarım, itiraz, kesinti, masraf, muhtar, ödeme, taahhüt,
    taksit, tebliğ, tebligat, uyap
  `,
};

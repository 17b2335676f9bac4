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
    1 4, açık artırma, alacağa mahsuben, alacağımı, alacaklı, araç yakalama, aracım bağlan,
    asgari ödeme, asıl alacak, avukata ver, avukatlık büro, avukatlık ol, banka borc,
    bankalara borc, bankaya borc, birikim varlık, bloke, bono, borç al, borç para, borç sorgu,
    borç ver, borç yapılandır, borçlarım, borçlu, borçtan dolayı, borcu için, borcu yoktur,
    borcu yüzünden, borcum, borcundan dolayı, borcunu öde, borcunu verm, derkenar, dörtte bir,
    dosya hesab, dosya kapan, dosya masraf, dosyayı kapat, dünya varlık, e satış, ek hesap,
    elden borç, findeks, geçici mühlet, gecikmiş itiraz, gelecek varlık, haricen öde,
    haricen tahsil, hesap kat, hukuk büro, icranın geri bırak, idari takip, iflas masa,
    ihtiyati hac, inkar tazminat, ipotek, kara liste, kart borc, kartı borc, kat ihtar, kefalet,
    kefil, kesin mühlet, kmh$, komiser heyet, kredi borc, kredi not, maaş kesinti, mal kaçır,
    mehil vesika, mts$, muacceliyet, muhafaza, müzekkere, ödeme taahhü, ödeyemedi, ödeyemiyor,
    ödünç, paramı alam, parayı ödemiyor, rehin, rehn, satış avans, satış talep, senet, tahsil ed,
    tahsil et, takibin iptal, takip aç, takip çıkış, takip dur, takip kesin, takip talep, takipte,
    tehiri icra, temlik, usulsüz tebli, üzerimde mal, üzerime kayıtlı, üzerine kayıtlı,
    yakalama şerh, yakalamalı, yenileme emri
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

export const criminal = {
  decisive: `
    adam öldür, adam yarala, adli kontrol, adli para, adli sicil, ağır ceza, arama karar,
    asliye ceza, basit yarala, başsavcı, belgede sahte, beraat, beraet, bilişim suç, ceza avukat,
    ceza dava, ceza dosya, ceza evi, ceza hukuku, ceza mahkeme, cezaevi, cinayet, cinsel istismar,
    cinsel saldırı, cmk, denetimli serbest, etkin pişman, ev hapsi, evrakta sahte, gasp, göz altına,
    göz altında, gözaltı, güveni kötüye, hagb, hakaret dava, hakaret suç, haksız tahrik, hapis ceza,
    hırsızlık, hükmün açıklan, hükümlü, hürriyetinden yoksun, iddianame, ifadeye çağ, kamu dava,
    kasten öldür, kasten yarala, konut dokunulmaz, koşullu salıver, kovuşturma, kyok, meşru müdafaa,
    müddetname, müşteki, nefsi müdafaa, nezaret, nitelikli dolandır, örgüt üye, ruhsatsız silah,
    sabıka, sanık, şartlı tahliye, savcı, seri muhakeme, suç duyuru, sulh ceza, şüpheli sıfat,
    takipsizlik, taksirle, tck, tecavüz, tehdit suç, tutukla, tutuklu, tutuksuz, uyuşturucu,
    uzlaştırma, yağma suç, yakalama karar, yasa dışı bahis, yasadışı bahis, yatarı
  `,
  strong: `
    125$, 142$, 158$, 188 3, 191$, 6136, açığa ayrıl, açık cezaev, adli tıp, alkollü araç,
    alt sınır, aranma, arşiv kayd, ateş ed, ateş et, bahis, basit yargılama, berat, beyaz kod,
    bıçak, bonzai, bylock, çaldı, çalın, çalıntı, çalmış, casus program, ceza al, ceza çık,
    ceza ver, ceza yer, cezası ne, cinsel taciz, çıplak foto, cumhurbaşkanına hakaret, darp,
    darp rapor, dolandır, el konul, el koy, eroin, esrar, fetö, fuhuş, gbt, genel af,
    genel güvenlik, görevi kötüye, haberleşmenin gizli, hakaretten, hapis, hapis yat, hapse, hapsi,
    hassas terazi, hesabımı çal, hesabımı kirala, hesabımı kullan, hırsız, ibanımı, içeri gir,
    içicilik, idrar test, ifade ver, ifadem, ifadesi alın, ifadeye, ifşa, iftira, ilamat, infaz,
    ısrarlı takip, iyi hal, kaç yıl yer, kaçakçılık, kamu görevlisine, kamuya yararlı,
    kanun yararına, kapalıda, kara para, karakol, kartımı kullan, katılan vekil, kenevir,
    kişisel veri, koğuş, kokain, kovan$, kullanıcılık, kumar, kundakla, kurusıkı, mahkum,
    mala zarar, memnu hak, metamfetamin, müdafi, mukavemet, mükerrir, müstehcen, mütalaa, narkotik,
    ne kadar yatar, özel hayatın gizli, pompalı, promil, propaganda, reşit olmayan, rüşvet,
    sahte para, sahtecilik, şantaj, siber, sicile işle, sicilime, şikayet süre, şikayetçi ol,
    şikayetimi geri, şikayetini geri, şikayetten vazgeç, silah, soruşturma, suç, suça sürüklen,
    suçla, şüpheli, tabanca, taciz edil, tefeci, tehditten, tekerrür, terör, teşhis tutanak,
    torbacı, tüfek, uzlaşmacı, yalan tanık, yalancı şahit, yaralama, yaralamadan, yargı paket,
    zimmet, zincirleme, zorla arabaya, zorla getir
  `,
  moderate: `
    alkollü, azmettir, baskın, bekçi, çevirme, cezam, dövdü, dövül, ehliyet, ele geçir, emniyet,
    erteleme, ertelen, fake hesap, gözcü, gram$, güvenlik soruştur, hacklen, hakaret, hap$, ifade,
    imza atma, istismar, jandarma, kabahat, kamera kayd, kamera kayıt, kavga, komiser, kriminal,
    küfret, küfür, madde kullan, mağdur sıfat, memuriyet, mermi, olay günü, olay yeri, öldür,
    operasyon, para ceza, parmak iz, polis, sahte hesap, saldır, taciz, tehdit, teşebbüs,
    trafik ceza, uzlaşma, vurdu, yakalan, yarala, yumruk, yunuslar
  `,
  weak: `
    af$, ceza, delil, denetim, duruşma, facebook, iban, instagram, istinaf, kaçır, kamera, kaza$,
    kazası, olay, şahıs, şahit, şahs, sahte, ses kayd, sicil, şikayet, sosyal medya, tahliye, tanık,
    telegram, tutanak, twitter, yargılan, yargıtay
  `,
};

export const inheritance = {
  decisive: `
    anneannemden kal, anneden kal, annemizden kal, annesinden kal, babaannemden kal, babadan kal,
    babamızdan kal, babasından kal, dededen kal, dedemizden kal, eşimden kal, hükmen red,
    hükmen ret, ıskat, izale, mahfuz hisse, miras, mirasçı, muris, ölene kadar bak, ölüme bağlı,
    ölünceye kadar bak, ortaklığın gideril, reddi miras, reddimiras, sağ kalan eş, saklı pay,
    tenkis, tereke, varis, vasiyet, veraset, zümre
  `,
  strong: `
    altsoy, annem öldü$, annemden kal, babam öldü$, babamdan kal, bana kalır, dedem öldü$,
    dedemden kal, diğer kardeş, elbirliği, eşim öldü$, gaiplik, hak düş, hayatını kaybet,
    hayatta iken, hayattayken, hisse iste, ikinci eş, ilk eşinden, intikal, iştirak halinde, izalei,
    kalan arsa, kalan daire, kalan ev, kalan mal, kalan tarla, kardeşiz, kardeşler arası,
    kime kalır, malından pay, merhum, müteveffa, muvazaa, öldüğünde, öldüğünü, öldükten,
    öldükten sonra, ölen$, ölenin, ölmeden, ölümü, ölümünden, ölünce, ölürse, ölürsem, pay al,
    pay düş, payıma, rahmetli, sağken, sağlığında, taksim, üstsoy, üvey anne, üvey kardeş, vefat,
    yasal pay
  `,
  moderate: `
    akli denge, alzheimer, amca, anneanne, arazi, arsa, babaanne, bağış, cenaze, dayım, dede,
    demans, denkleştir, dul$, ecrimisil, fındıklık, gayrimenkul, hak iddia, hak talep, halam, hibe,
    hisseli, intifa, kadastro, kardeşler, mal kaçır, ninem, ölüm$, parsel, payı$, payım, paylaş,
    satış göster, tapu, tarla, taşınmaz, teyze, torun, üstüne yap, üvey, üzerine geçir, üzerine yap,
    yeğen, zeytinlik
  `,
  weak: `
    abim, ablam, annem, babam, evlat, feragat, hisse, hissedar, kardeş, köy$, köyde, kuzen, mallar,
    noter, pay$, sulh hukuk, vekalet, yetim
  `,
};

export const inheritance = {
  decisive: `
    anneannemden kal, anneden kal, annemizden kal, annesinden kal, babaannemden kal, babadan kal,
    babamızdan kal, babasından kal, dededen kal, dedemizden kal, eşimden kal, hükmen red,
    hükmen ret, ıskat, izale, mahfuz hisse, miras, mirasçı, muris, ölene kadar bak, ölüme bağlı,
    ölünceye kadar bak, ortaklığın gideril, reddi miras, reddimiras, sağ kalan eş, saklı pay,
    tenkis, tereke, varis, vasiyet, veraset, zümre
  `,
  strong: `
    altsoy, annem öldü$, annemden kal, art mirasçı, ata mal, atanmış mirasçı, baba mal, babam öldü$,
    babam ölünce, babamdan kal, bana kalır, dede mal, dedem öldü$, dedemden kal, defter tutulma,
    diğer kardeş, elbirliği, erkek kardeşime, eşim öldü$, evlatlıktan red, gaiplik, hak düş,
    hayatını kaybet, hayatta iken, hayattayken, hisse iste, ikinci eş, ilk eşinden, intikal,
    iştirak halinde, izalei, kalan arsa, kalan daire, kalan ev, kalan mal, kalan tarla, kardeşiz,
    kardeşler arası, kime kalır, kız çocuklarına, kök muris, malından pay, merhum, miras bırakan,
    miras taksim, mirasbırakan, mirastan feragat, muhdesat, müteveffa, muvazaa, öldüğünde, öldüğünü,
    öldükten, öldükten sonra, ölen$, ölenin, ölmeden, ölmeden önce, ölmüş, ölümü, ölümünden, ölünce,
    ölürse, ölürsem, pay al, pay düş, payıma, paylı mülkiyete, rahmetli, resmi tasfiye, sağken,
    sağlığında, taksim, üstsoy, üvey anne, üvey kardeş, vefat, vefatından, yasal pay
  `,
  moderate: `
    akli denge, alzheimer, amca, anneanne, arazi, arsa, babaanne, bağış, cenaze, dayım, dede,
    demans, denkleştir, dul$, ecrimisil, fındıklık, gayrimenkul, hak iddia, hak talep, halam, hibe,
    hisseli, intifa, kadastro, kardeşler, mal kaçır, ninem, ölüm$, önalım, parsel, payı$, payım,
    paylaş, satış göster, şufa, tapu, tapu iptal, tarla, taşınmaz, teyze, torun, üstüne yap, üvey,
    üzerine geçir, üzerine yap, yeğen, zeytinlik
  `,
  weak: `
    abim, ablam, annem, babam, evlat, feragat, hisse, hissedar, kardeş, köy$, köyde, kuzen, mallar,
    noter, pay$, sulh hukuk, vekalet, yetim
  `,
};

export const commercial = {
  decisive: `
    acentelik, adi ortak, akreditif, ana sözleşme, anonim şirket, asliye ticaret, bayilik,
    cari hesap, çek$ iptal, distribütör, esas sözleşme, faydalı model, franchise, franchising,
    haksız rekabet, hisse devir, hisse devr, işletme devr, kar dağıt, kar payı, karşılıksız çek,
    kıymetli evrak, kollektif şirket, komandit, konşimento, limited, limitet, marka hak,
    marka tescil, markam, markaya tecavüz, ortaklar kurul, ortaklık sözleşme, ortaklıktan ayrıl,
    ortaklıktan çık, patent, pay defter, pay devr, pay sahip, sermaye artır, şirket devr,
    şirket hisse, şirket kur, şirket ortak, şirkete ortak, şirketi devr, şirketi kapat, şirketi kur,
    şirketin fesh, şirketin ortak, şirketler hukuku, şirkette ortak, tacir, tasarım tescil,
    ticaret hukuku, ticaret kanun, ticaret mahkeme, ticaret sicil, ticaret unvan, ticari dava,
    ticari defter, ticari işletme, ticari sır, ttk, türkpatent
  `,
  strong: `
    ajansıyız, alan adı, alt yüklenici, aval$, avans faiz, ayrılma akçe, azınlık hak, azlık hak,
    basiretli, bilanço, bilgi alma ve inceleme, birleşme, çek$, çek$ karne, çek$ yaprak, çeke$,
    çeki$, çekimiz, çekin$, çekini, çekler, çekte$, ciranta, ciro, cmr$, coğrafi işaret, devral,
    diğer ortak, e ticaret, fabrikamız, faktoring, fason, faturaya itiraz, fikri hak,
    fikri mülkiyet, firmam, firmasıyız, genel kurul, girişim, hakediş, hamil$, hamiline, hammadde,
    hatır çek, hisse senet, hükümsüzlük, huzur hak, ibraz süre, ihraç ettiğ, ihracat, ihya,
    iki ortak, ilmühaber, iltibas, imtiyazlı pay, imza sirkü, imza yetki, irsaliye, isim hak,
    işletmem, ithalat, kar mahrumiyet, keşide, kobi, kooperatif, kur fark, kurucu, kurumsal müşteri,
    leasing, lehtar, lisans sözleşme, logo, ltd, mal sattı, mal teslim, mal verdi, marka başvuru,
    mersis, müdürlükten, müdürün azl, münferit imza, münhasır, müşterek imza, mutabakat,
    nama yazılı, navlun, nevi değiş, oda kayd, ortağı, ortağım, ortağıyım, ortağız, ortak ol,
    ortaklar, ortaklardan, ortaklık, özel denetçi, pay oran, pay senet, portföy tazminat, rakip,
    reklamasyon, rüçhan, şahıs firma, şahıs şirket, sermaye, sermaye taahhü, şirket aç,
    şirket birleş, şirket bölün, şirket borç, şirket hesab, şirket kaşe, şirket müdür,
    şirket sözleşme, şirket yetkili, şirketim, şirketiyiz, startup, şti, tahkim, taklit, tasfiye,
    taşıyıcı, tedarik, tek satıcı, telif, teminat mektup, ticaret, ticaret oda, ticari faiz,
    ticari temsilci, ticari vekil, toptan, tür değiş, üç ortak, vade fark, yatırımcı, yedek akçe,
    yönetim kurul
  `,
  moderate: `
    acente, ajans, atölye, bayi, cari, cezai şart, dernek, devir, devret, esnaf, fatura kes,
    gizlilik sözleşme, hisse, hissedar, imalat, işletme, kafe, konteyner, lisans, mallar, marka,
    müşterim, ortak, pazaryeri, sevkiyat, şirketin, stok, tescil, ticari, tüzel, unvan, üretici,
    üretim, yatırım, yazılım, yüklenici
  `,
  weak: `
    fatura, firma, ihale, kar$, makine, müdür, müşteri, proje, sektör, sipariş, şirket, sözleşme,
    teslim, vade, zarar
  `,
};

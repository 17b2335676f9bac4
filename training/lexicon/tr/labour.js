export const labour = {
  decisive: `
    4857, babalık izn, çıkış kod, çıkışımı, doğum izn, fazla çalışma, fazla mesai, hafta tatil,
    haklı fesih, haklı nedenle fes, hizmet tespit, ihbar önel, ihbar süre, ihbar süresi,
    ihbar tazminat, iş$ akd, iş$ akit, iş$ dava, iş$ güvence, iş$ hukuku, iş$ kanun, iş$ kaza,
    iş$ mahkeme, iş$ mahkemesi, iş$ sözleşme, iş$ veren, işçi alacak, işçi hak, işçilik alacak,
    işe$ iade, işime son, işine son, işsizlik maaş, işsizlik ödenek, işten$ at, işten$ ayrıl,
    işten$ çık, işten$ kov, işveren, kıdem, kısa çalışma, kod 29, maaşım öden, maaşım yat,
    maaşımı alam, maaşımı verm, maaşlarımız, mesai ücret, meslek hastalık, mobbing, mobing,
    sigortam yap, sigortam yat, sigortamı yap, sigortasız, süt izn, tazminatımı, tazminatsız,
    toplu iş$, ubgt, ücretsiz izin, ücretsiz izn, yıllık izin, yıllık izn
  `,
  strong: `
    3600, 657, agi$, alo 170, alt işveren, apartman görevli, ara dinlen, asgariden, asıl işveren,
    aydır çalış, başlatmama, bayram mesai, belirli süreli, belirsiz süreli, bordro, boşta geçen,
    brüt, çalışma bakanlık, çalışma belge, çalışma koşul, çalışma saat, çalışma şart, çalışmaktayım,
    çalıştığım, çalıştır, çıkarıldım, çıkarılırsam, çıkış ver, çıkışım, çırak, davacı işçi,
    deneme süre, denkleştirme süre, devamsızlık, disiplin, eksik gün, eksik prim, elden maaş,
    elden veril, esaslı değişik, evlilik izn, eyt$, fesih bildirim, garson, gece çalışma,
    geçerli neden, girdi çıktı yap, giydirilmiş, görev değişik, görev tanım, görev yeri,
    görevlendir, gün çalış, gündelikçi, hakkaniyet indirim, harcırah, hizmet döküm, ibraname,
    içerdeki maaş, içerideki maaş, ihtirazi kayıt, ihtiyari arabulucu, ik$, ikale, insan kaynak,
    iş$ arama izn, iş$ arkadaş, iş$ göremez, iş$ güvenlik, iş$ yerinden, işçi, işe$ al, işe$ başla,
    işe$ gel, işe$ gir, işe$ giriş bildirge, işe$ git, işi$ bırak, işkur, işsizlik, istifa,
    işyeri devr, işyeri hekim, işyerinde, işyerinden, izin hak, izin ücret, izinlerim, kapıcı,
    kart basma, kasiyer, kıdemim, kötü niyet tazminat, kovdu, kovul, küçülme, maaş alacak, maaş zam,
    maaşımdan kes, maluliyet, mazeret izn, mesai, mevsimlik, mola, motokurye, net maaş,
    özel bir firma, özel bir şirket, özel sektör, özlük, patron, prim gün, puantaj, rekabet yasak,
    resmi tatil, saat çalış, satış danışman, savunma iste, savunmam, sendika, sendikal,
    senedir çalış, senelik izin, sgk, sigorta giriş, sigorta prim, sözleşmeli personel, ssk,
    stajyer, sürekli işçi, taşeron, telafi çalışma, tezgahtar, toplu çıkar, ücret alacak,
    ücret garanti fon, ücret kesme, ücretimden, vardiya, yarısı elden, yemek parası, yemek ücret,
    yıldır çalış, yol parası, zam fark
  `,
  moderate: `
    amir, asgari ücret, atama, bağkur, çalışan, çalıştım, departman, eleman, emekli ol, emeklilik,
    fabrika, güvenlik görevli, ikramiye, iş$ yeri, iş$ yerinde, işten$, istirahat, işyeri, işyerim,
    kadro, maaş, müdür$, müdürüm, nöbet, olarak çalış, part time, performans, personel, pozisyon,
    prim, raporlu, şantiye, şef$, şefim, sigortalı çalış, sigortam, şoför, staj, tazminat, terfi,
    tutanak tut, ücretim, ustabaşı, yevmiye
  `,
  weak: `
    arabulucu, askerlik, çalış, çalışıyor, emekli, fesh, fesih, firma, görev, iş$, işi$, işim, izin,
    mağaza, memur, ofis, rapor, sigorta, sigortalı, şirket, şube, tayin, ücret, zam$
  `,
};

export const immigration = {
  decisive: `
    6458, 6735, aile birleşim, aile ikamet, çalışma izin, çalışma izn, çifte vatandaş, deport,
    deport karar, dönem ikamet, geçici koruma, geri gönderme, ggm, giriş yasak, göç idare, göçmen,
    gönüllü geri dönüş, green card, idari gözetim, ikamet başvuru, ikamet izin, ikamet izn,
    ikamet kart, ikamet tezkere, iltica, insani ikamet, mavi kart, meşruhatlı, muhaceret, mülteci,
    öğrenci ikamet, oturma izin, oturma izn, oturum, schengen, şengen, sığınma başvuru,
    sığınma talep, sığınmacı, sınır dışı, sınır dışı karar, sınırdışı, tahdit, terke davet,
    turistik ikamet, uluslararası koruma, vatandaşlık, vatandaşlık başvuru, vatansız, vize,
    vize başvuru, vize red, vize ret, yabancı kimlik, yabancılar hukuku, yabancılar şube,
    yeşil kart çekiliş, yimer, yol izin, yol izn
  `,
  strong: `
    90 gün kural, 99 ile başla, afgan, ahıska, ankara anlaşma, anlaşmalı evlilik, azeri,
    başkonsolos, büyükelçi, ç 114, cezayirli, çıkma izn, davetiye mektup, dublin, duldung, elçilik,
    faslı, filipinli, filistinli, g 87, geri kabul, göç$, gürcü, ikamet al, ikamet uzat, ikameti,
    ikametim, ikincil koruma, il göç, inad$, ıraklı, iranlı, istisnai vatandaş, kaçağa düş,
    kaçak durum, kaçak gir, kaçak kal, kaçak yaşı, kaçak yol, kapalı mahalle, kazak uyruk,
    kesin dönüş, kırgız, konsolos, mısırlı, moldovalı, n 82, nijeryalı, özbek, pakistanlı, pasaport,
    refakatsiz, sahte evlilik, şartlı giriş, şartlı mülteci, sınır kapı, somalili, suriyeli,
    tc vatandaşı ol, tunuslu, türk kimliği, türk soylu, türk vatandaşı, türkiyede kal,
    türkiyeye gel, türkiyeye getir, türkiyeye giriş, türkmen, üçüncü ülke, ukraynalı, ülkeden çık,
    ülkeme, ülkesine, ülkeye giriş, uygur, uyruk, v 87, vize ihlal, vize muafiyet, yabancı bakıcı,
    yabancı çalıştır, yabancı eş, yabancı gelin, yabancı işçi, yabancı öğrenci, yabancı sevgili,
    yabancı uyruk, yemenli, yukk$
  `,
  moderate: `
    apostil, azerbaycan, bulgaristan, denklik, gürcistan, havaliman, ikamet, ırak, iran, kazakistan,
    moldova, rus$, rusya, sınır$, sınırda, suriye, turist, ukrayna, ülke, vatandaşı, yabancı
  `,
  weak: `
    alman$, almanya, amerika, avrupa, başvuru, fransa, hollanda, ingiltere, kimlik, red$, ret$,
    tercüme, türkiye, uzatma, yurt dışı, yurtdışı
  `,
};

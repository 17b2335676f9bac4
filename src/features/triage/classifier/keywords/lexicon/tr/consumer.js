export const consumer = {
  decisive: `
    6502, ayıplı, ayıplı hizmet, ayıplı mal, azami tamir, bedel iade, cayma bedel, cayma hak,
    çiçeksepeti, devre mülk, devre tatil, devremülk, digiturk, dsmart, fabrikasyon, garanti belge,
    garanti dışı, garanti kapsam, garanti süre, garantiden, garantili, garantisi, garantiye,
    gittigidiyor, gizli ayıp, hakem heyet, hepsiburada, kapıdan satış, kullanıcı hata, mediamarkt,
    mesafeli satış, misli ile, n11, ön ödemeli konut, paket tur, para iade, superonline,
    teknik servis, teknosa, thh$, trendyol, ttnet, tübis, tüketici, tüketici mahkeme, ücret iade,
    üretim hata, ürün değişim, ürün iade, ürünü iade, yetkili servis
  `,
  strong: `
    2 el, abonelik, alışveriş, araba al, araç al, araç kirala, aracı al, arıza, bagaj, beyaz eşya,
    bulaşık makine, buzdolab, çağrı merkez, çamaşır makine, defolu, değişim, değiştirmiyor,
    dershane, doğalgaz fatura, dosya masraf, düğün salon, eğitim ücret, ekspertiz, elektrik fatura,
    epilasyon, erken kapat, erken kayıt, etiket fiyat, evden eve, fatura itiraz, faturam, fitness,
    galeri, geri almıyor, güzellik merkez, güzellik salon, hasar kayd, hasar kayıt, hava yol,
    havayol, hayat sigorta, hesap işletim, iade al, iade ed, iade et, iade talep, ikinci el,
    internet fatura, internet taahhü, internetten al, kaçak elektrik, kargo, kart aidat,
    kartı aidat, kilometre, kolej, kreş, kullanıcı sözleşme, kuru temizle, laptop, mağazadan,
    maketten, müşteri hizmet, operatör, özel hastane, özel okul, paramı geri, paramı iade,
    rent a car, rezervasyon, rötar, saç ekim, sağlık sigorta, sayaç, servise, sıfır al, sıfır araç,
    şikayetvar, sipariş, spor salon, su fatura, süpürge, taahhüt bit, tarife, telefon al,
    telefon fatura, telekom, televizyon, tramer, tur firma, tur şirket, turkcell, uçak bilet,
    ücretini geri, uçuş, ürün, üyelik, valiz, vodafone, yanıltıcı, yedek parça
  `,
  moderate: `
    abone, amazon, anakart, ayakkabı, batarya, bilet, boyalı, bozuk, bozul, cihaz, değer kayb,
    değişen, ekran, estetik, fiş$, fişi, fotoğrafçı, garanti, geç teslim, gelinlik, iade, implant,
    kampanya, kaparo, kapora, kasko, klima, km$, koltuk, kurs, kusurlu ürün, letgo, mağaza, mobilya,
    modem, montaj, motor, nakliye, onarım, pert$, poliçe, sahibinden, şanzıman, satıcı, satın al,
    servis, sigorta şirket, tablet, tamir, tatil, teslimat, usta$, ustaya
  `,
  weak: `
    aldığım, aldık, aldım, araba, araç, bayi, bilgisayar, fatura, firma, fiyat, hasar, hizmet,
    indirim, internet, iptal, kredi kart, marka, market, müteahhit, otel, site, taahhüt, taksit,
    telefon, teslim
  `,
};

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
    2 el, a101, abonelik, ağır hasar, airbag, alışveriş, altyapı, apple, araba al, araç al,
    araç kirala, aracı al, arçelik, arıza, bagaj, bedel indirim, beko, bellona, beyaz eşya, bosch,
    bulaşık makine, buzdolab, çağrı merkez, çamaşır makine, cayma, defolu, değişim, değiştirmiyor,
    dershane, doğalgaz fatura, dosya masraf, düğün salon, eğitim ücret, ekspertiz, elektrik fatura,
    enerjisa, epilasyon, erken kapat, erken kayıt, etiket fiyat, etstur, evden eve, fatura itiraz,
    faturam, fitness, galeri, geri almıyor, güzellik merkez, güzellik salon, haksız şart,
    hasar kayd, hasar kayıt, hava yol, havayol, hayat sigorta, hediye çek, hesap işletim, iade al,
    iade ed, iade et, iade kod, iade talep, ikame cihaz, ikinci el, internet fatura,
    internet taahhü, internetten al, iphone, istikbal, jolly, kaçak elektrik, kapıda ödeme, kargo,
    kargo firma, kart aidat, kart ücret, kartı aidat, kilometre, kolej, kreş, kullanıcı sözleşme,
    kullanım hata, kuru temizle, kuver, laptop, mağazadan, maketten, motor arıza, muadil,
    müşteri hizmet, ön bilgilendirme, operatör, oto servis, özel hastane, özel okul, paramı geri,
    paramı iade, pegasus, rent a car, rezervasyon, rötar, saç ekim, sağlık sigorta, samsung, sayaç,
    seçimlik hak, servis fiş, servis form, servis rapor, servis ücret, servise, sıfır al,
    sıfır araç, şikayetvar, sipariş, sıvı temas, spor salon, su fatura, süpürge, taahhüt bit,
    taahhütlü abone, tarife, telefon al, telefon fatura, telekom, televizyon, teşhir ürün, thy$,
    tramer, tur firma, tur şirket, turkcell, türknet, uçak bilet, ücretini geri, ücretsiz onarım,
    uçuş, ürün, üyelik, valiz, vestel, vodafone, xiaomi, yanıltıcı, yedek parça, yemeksepeti,
    yenilenmiş, yıllık ücret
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

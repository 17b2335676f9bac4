/** Terms with no weight: common words that identify the language, and look-alikes of weighted terms. */
export const neutral = `
  acaba, ama$, ancak, aracılı, aramız bozu, atamam, atamaz, avukat, bahis konu, bana, bayıl, bayır,
  ben$, beni, benim, bir$, biz$, bize, bu$, çekiliş, çok$, da$, daha, dairesi, darbe, dava, davacı,
  davalı, de$, dedektif, dedektör, dedi, değil, denkleştiremed, diye, diyor, esrarengiz, evliya,
  fakat, fikrini, fikriniz, garanti banka, geldi, gelirlerse, gerek, gibi, girişimde bulun, hissede,
  hissedi, hisset, hukuk, iadeli, için, icra et, icraat, ifade ed, ifade et, ikamet adres,
  ikamet ed, ikamet et, ikametgah, ile$, istisnasız, istiyor, kadar, kapı çal, kargo takip, karışık,
  karışıyor, kasım, ki$, kiraz, kocaman, konuda, konudaki, kursak, lazım, lütfen, mahkeme,
  marka model, merhaba, mi$, moralim bozu, mu$, nasıl, ne$, neden, nedir, nişantaşı, olarak, oldu,
  olur, önce, ortak alan, ortak arkadaş, primer, psikolojim bozu, rehine, selam, senede$, senedeki,
  senedir, servis şoför, şiddetle, şiddetli, sonra, soru, şu$, sucuk, takip ed, takip et, takipçi,
  taksimde, telefon çal, teşekkür, var$, varış nokta, varış saat, vatandaşlık numara, ve$,
  vize sınav, yap, yardım, yok$, yoklama kaçak
`;

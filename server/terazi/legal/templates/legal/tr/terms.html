{% extends "legal/base.html" %}
{% block title %}Kullanım koşulları{% endblock %}
{% block content %}
<h1>Terazi'yi kullanmanın koşulları</h1>
<p class="version">{{ version_date|date:"j F Y" }} tarihli sürüm</p>

<aside>
  <ul>
    <li>Terazi bir teknoloji platformudur. Hukuk bürosu değildir ve avukat–müvekkil ilişkisinin tarafı değildir.</li>
    <li>Hukuki görüşü yalnızca seçtiğiniz bağımsız avukat verir.</li>
    <li>Ücreti ödemeden önce görürsünüz ve tamamı avukata gider.</li>
    <li>Terazi bir acil yardım hizmeti değildir. Acil durumda 112'yi arayın.</li>
  </ul>
</aside>

<h2>1. Taraflar</h2>
<p>Bu koşullar, sizinle Terazi'yi işleten şirket arasındaki sözleşmedir. Sözleşme, koşulları kabul edip hesabınızı doğruladığınızda kurulur.</p>
{% include "legal/tr/operator.html" %}

<h2>2. Terazi ne yapar?</h2>
<p>Terazi; avukat bulmanız, randevu alıp ödeme yapmanız ve görüntülü, sesli veya yazılı görüşmeniz için gereken araçları sunar. Uygulamanın önerdiği hukuk alanı ve aciliyet, metninizin otomatik sınıflandırılmasına dayanır. Bu öneriler yanlış olabilir, hukuki tavsiye değildir ve yasal süreleriniz hakkında bilgi vermez. Randevu almak hiçbir süreyi durdurmaz ve avukata vekâlet verildiği anlamına gelmez.</p>

<h2>3. Üyelik</h2>
<p>Üye olmak için 18 yaşını doldurmuş olmanız ve doğru bilgi vermeniz gerekir. Hesabınız kişiseldir. Şifrenizi, doğrulama kodlarınızı ve kurtarma kodunuzu gizli tutun; hesabınızı başkasının kullandığını düşünüyorsanız bize bildirin.</p>

<h2>4. Avukat listesi</h2>
<p>Her avukatın baro ve sicil bilgilerini listelemeden önce kontrol ederiz. Bu kontrol bir tavsiye veya sonuç garantisi değildir. Liste rastgele sıralanır. Derecelendirme, puan, yorum ve reklam yoktur; kimse görünürlük satın alamaz.</p>

<h2>5. Ücret ve ödeme</h2>
<p>Üyelik, sınıflandırma ve listeyi görüntüleme ücretsizdir. 30 dakikalık görüşmenin ücretini avukat belirler; ücreti ödemeden önce Türk lirası olarak görürsünüz. Komisyon almayız. Tutar randevu alırken kartınızda bloke edilir ve görüşme tamamlandığında tahsil edilir. Makbuzu avukat düzenler.</p>

<h2>6. İptal ve iade</h2>
<dl>
  <dt>Avukat reddeder, iptal eder, süresinde onaylamaz veya katılmazsa</dt>
  <dd>Ücret ödemezsiniz. Avukatın anlık aramayı kabul etmek için 60 saniyesi vardır.</dd>
  <dt>Onaydan önce veya başlangıca 24 saatten fazla varken iptal ederseniz</dt>
  <dd>Ücret ödemezsiniz.</dd>
  <dt>Onaylanmış randevuyu daha geç iptal eder veya katılmazsanız</dt>
  <dd>Avukatın iptal tercihi uygulanır: tam iade yapılır veya iade yapılmaz. Bunu ödemeden önce görürsünüz.</dd>
  <dt>Başka bir saate ihtiyacınız olursa</dt>
  <dd>Başlangıçtan en az 24 saat önce randevuyu bir kez değiştirebilirsiniz. Avukat yeniden onaylar.</dd>
</dl>
<p>Avukat, tahsil edilmiş ücreti iade edebilir. Blokesi kaldırılan veya iade edilen tutarın hesabınıza ne zaman yansıyacağı bankanıza bağlıdır. 6502 sayılı Tüketicinin Korunması Hakkında Kanun'dan doğan haklarınız saklıdır.</p>

<h2>7. Avukatların yükümlülükleri</h2>
<p>Avukatlar bağımsız çalışır ve verdikleri hizmetten kendileri sorumludur. Profillerini doğru ve güncel tutmak, mesleği icra edemez hâle gelirlerse bunu bize hemen bildirmek zorundadır. Sır saklama, menfaat çatışması, reklam yasağı ve asgari ücret tarifesi dâhil 1136 sayılı Avukatlık Kanunu'na ve meslek kurallarına uymak, vergi yükümlülüklerini yerine getirmek avukatın sorumluluğundadır.</p>

<h2>8. Şifreleme</h2>
<p>Mesaj ve belgelerinizin anahtarları yalnızca sizde ve görüşmenin diğer tarafındadır. Şifreleme yedeğiniz yokken telefonunuzu kaybeder veya çıkış yaparsanız, biz dâhil hiç kimse bunlara erişiminizi geri getiremez. Şifrenizi yenilemek anahtarı geri getirmez.</p>

<h2>9. Yasaklanan kullanımlar</h2>
<ul>
  <li>Kendini başka biri veya avukat gibi tanıtmak.</li>
  <li>Diğer tarafın izni olmadan aramayı kaydetmek.</li>
  <li>Hukuka aykırı, tehdit edici veya zararlı içerik göndermek.</li>
  <li>Katılma niyeti olmadan randevu almak, profilleri toplu olarak derlemek veya hizmeti aksatmak.</li>
</ul>

<h2>10. Sözleşmenin sona ermesi</h2>
<p>Devam eden bir görüşmeniz yoksa hesabınızı dilediğiniz zaman Ayarlar'dan silebilirsiniz. Açık görüşmeleriniz 6. bölüme göre iptal edilir. Nelerin silinip nelerin kalacağı aydınlatma metninde yazılıdır. Bu koşulların ağır ihlali hâlinde, gerekçesini bildirerek bir avukatı listeden çıkarabilir veya bir hesabı kapatabiliriz.</p>

<h2>11. Sorumluluk</h2>
<p>Terazi'nin erişilebilir ve güvenli olması için makul özeni gösteririz; ancak hiç kesinti olmayacağını taahhüt edemeyiz. Avukatın görüşünden veya hukuki sürecin sonucundan sorumlu değiliz. Bu koşullar kast ve ağır ihmalden doğan ya da kanunen sınırlandırılamayan sorumluluğu sınırlamaz. Yazdığınız ve paylaştığınız içerik size ait kalır.</p>

<h2>12. Değişiklikler, uygulanacak hukuk ve uyuşmazlıklar</h2>
<p>Koşullar değiştiğinde uygulama yeni sürümü kabul etmenizi ister. Kabul etmezseniz yine de verilerinizi indirebilir ve hesabınızı silebilirsiniz. Türk hukuku uygulanır. Tüketiciler yerleşim yerlerindeki tüketici hakem heyetine veya tüketici mahkemesine başvurabilir. Türkçe ve İngilizce metinler arasında fark varsa Türkçe metin geçerlidir.</p>
{% endblock %}

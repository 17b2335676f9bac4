{% extends "legal/base.html" %}
{% block title %}Aydınlatma metni{% endblock %}
{% block content %}
<h1>Terazi kişisel verilerinizi nasıl işler?</h1>
<p class="version">{{ version_date|date:"j F Y" }} tarihli sürüm</p>

<aside>
  <ul>
    <li>Sorununuzu anlattığınız metin telefonunuzda sınıflandırılır ve bize hiçbir zaman gönderilmez. Yalnızca seçtiğiniz hukuk alanını öğreniriz.</li>
    <li>Mesajlar ve belgeler uçtan uca şifrelenir. Bunları okuyamayız.</li>
    <li>Aramalar şifrelenir ve kaydedilmez.</li>
    <li>Reklam ve izleme yoktur; verilerinizi satmayız.</li>
    <li>Ayarlar'dan verilerinizi indirebilir veya hesabınızı silebilirsiniz.</li>
  </ul>
</aside>

<h2>1. Veri sorumlusu</h2>
<p>Bu metin, 6698 sayılı Kişisel Verilerin Korunması Kanunu'nun (KVKK) 10. maddesi uyarınca Terazi'yi işleten şirket tarafından hazırlanmıştır:</p>
{% include "legal/tr/operator.html" %}
<p>Terazi bir teknoloji platformudur. Hukuk bürosu değildir ve avukat–müvekkil ilişkisinin tarafı değildir. Seçtiğiniz avukat, kendisiyle paylaştığınız bilgiler bakımından ayrı bir veri sorumlusudur.</p>

<h2>2. Hangi verileri, hangi amaçla işliyoruz?</h2>
<dl>
  <dt>Hesap</dt>
  <dd>E-posta adresi veya telefon numarası, ad soyad, doğum tarihi, dil, rol, şifrenizin özet değeri ile bu metinleri onayladığınız sürüm ve zaman. Bunları hesabınızı açmak ve korumak, 18 yaşını doldurduğunuzu denetlemek ve size ulaşmak için kullanırız.</dd>
  <dt>Görüşmeler</dt>
  <dd>Müvekkil, avukat, hukuk alanı, görüşme türü, zaman, durum geçmişi ile aramanın ne zaman ve ne kadar süre bağlı kaldığı. Bunları görüşmeyi düzenlemek ve ücretin doğup doğmadığını belirlemek için kullanırız.</dd>
  <dt>Ödemeler</dt>
  <dd>Tutar, durum ve ödeme kuruluşunun işlem numarası. Kart bilgilerinizi ödeme kuruluşunun sayfasına girersiniz; bu bilgiler bize ulaşmaz.</dd>
  <dt>Mesajlar ve belgeler</dt>
  <dd>Açamadığımız şifreli içerik ile göndereni, boyutu, dosya türü ve gönderilme, iletilme ve okunma zamanları. Bunları alıcısına ulaştırmak için saklarız.</dd>
  <dt>Şifreleme anahtarları</dt>
  <dd>Açık anahtarınız ve yedek oluşturduysanız özel anahtarınızın açamadığımız şifreli kopyası. Kurtarma kodunuzu hiçbir zaman görmeyiz.</dd>
  <dt>Bildirimler</dt>
  <dd>Size gönderilen bildirimler ve tercihleriniz. Bildirim metinlerinde hukuk alanı, kişi adı veya içerik yer almaz.</dd>
  <dt>İşlem güvenliği kayıtları</dt>
  <dd>Giriş yapılmış cihazların adları, kullanım zamanları, kod talepleri ve hatalı denemeler. IP adresinizi bağlantı kurmak ve kötüye kullanımı sınırlamak için kullanırız.</dd>
  <dt>Yalnızca avukatlar</dt>
  <dd>Ad soyad, fotoğraf, faaliyet alanları, şehir, diller, baro, sicil numarası, baroya kayıt yılı, ücretler, çalışma saatleri, çevrim içi durumu, doğrulama kararları ile kimlik kartı ve baro kimliği fotoğrafları. Bunları sizi doğrulamak ve listelemek için kullanırız.</dd>
</dl>

<h2>3. Toplama yöntemi ve hukuki sebepler</h2>
<p>Bu verileri uygulama üzerinden elektronik ortamda toplarız. KVKK'nın 5. maddesinin ikinci fıkrasındaki şu sebeplere dayanırız: (c) sözleşmenin kurulması ve ifası; (ç) mali kayıtların saklanması gibi hukuki yükümlülükler; (e) bir hakkın tesisi, kullanılması veya korunması; (f) hizmetin güvenliğini sağlamaya yönelik meşru menfaatimiz.</p>
<p>Kimlik fotoğraflarını ve paylaşılan belgeleri özel nitelikli kişisel veri olarak koruruz. Kimlik fotoğrafları şifrelenir, yalnızca doğrulama görevlilerince açılabilir ve her görüntüleme kaydedilir. Kimliğinizde din ve kan grubu haneleri varsa bunları kapatın; bu bilgilere ihtiyacımız yoktur. Avukatınıza göndermeyi seçtiğiniz özel nitelikli veriler, 6. maddenin üçüncü fıkrasının (d) bendi uyarınca bir hakkın tesisi, kullanılması veya korunması için ve yalnızca şifreli olarak taşınır.</p>
<p>Önerilen alan ve aciliyet telefonunuzda belirlenir ve hukuki sonuç doğurmaz. Hakkınızda profilleme yapmayız.</p>

<h2>4. Kimlere aktarılır?</h2>
<ul>
  <li><strong>Görüşmenin diğer tarafı.</strong> Avukat, menfaat çatışmasını denetleyebilmek için talebi kabul etmeden önce müvekkilin adını ve hukuk alanını görür. Taraflar birbirinin e-posta adresini, telefon numarasını veya doğum tarihini görmez. Doğrudan bağlanan aramalarda telefonlar birbirinin IP adresini öğrenir.</li>
  <li><strong>Üyeler</strong> doğrulanmış avukatın profilini görür; sicil numarasını ve kimlik fotoğraflarını göremez.</li>
  <li><strong>Barındırma, ödeme, e-posta, SMS ve bildirim hizmeti sağlayıcılarımıza</strong> yalnızca hizmetin gerektirdiği veriler aktarılır.</li>
  <li><strong>Mahkemelere ve yetkili kamu kurumlarına</strong> kanunun zorunlu kıldığı hâllerde aktarım yapılır. Mesajları ve belgeleri okunabilir hâlde veremeyiz.</li>
</ul>
<p>Aktarımlar KVKK'nın 8. maddesine uygun yapılır; yurt dışına aktarım ancak 9. maddedeki şartlarla mümkündür.</p>

<h2>5. Ne kadar süre saklanır?</h2>
<dl>
  <dt>Hesap, profil, anahtar yedekleri ve bildirimler</dt>
  <dd>En geç hesabınızı silene kadar. Hesap silinince hemen kaldırılır.</dd>
  <dt>Kod talepleri ve tamamlanmamış üyelikler</dt>
  <dd>Bir gün. Kod 10 dakika geçerlidir.</dd>
  <dt>Giriş yapılmış cihazlar</dt>
  <dd>Çıkış yapana kadar veya son kullanımdan itibaren 30 gün.</dd>
  <dt>Kimlik kartı ve baro kimliği fotoğrafları</dt>
  <dd>Karardan itibaren 90 gün; karar verilmemişse yüklemeden itibaren 90 gün. Hesap silinince hemen kaldırılır.</dd>
  <dt>Görüşme ve ödeme kayıtları</dt>
  <dd>Ticari kayıt olarak 10 yıl; sonrasında yalnızca taraflardan birinin hesabı açık kaldığı sürece. Hesabınızı sildiğinizde sizinle bağlantısı kaldırılır.</dd>
  <dt>Şifreli mesajlar ve belgeler</dt>
  <dd>İki taraf da hesabını silene kadar.</dd>
  <dt>Açık anahtar</dt>
  <dd>Diğer tarafın yazışmayı okuyabilmesi için, hesap silindikten sonra sizinle bağlantısı olmadan kalır.</dd>
</dl>
<p>Taslaklar ve önbellekteki mesajlar telefonunuzda şifreli saklanır ve çıkış yaptığınızda silinir.</p>

<h2>6. Haklarınız</h2>
<p>KVKK'nın 11. maddesi uyarınca şu haklara sahipsiniz:</p>
<ul>
  <li>verilerinizin işlenip işlenmediğini öğrenme ve buna ilişkin bilgi isteme;</li>
  <li>işlenme amacını ve amaca uygun kullanılıp kullanılmadığını öğrenme;</li>
  <li>yurt içinde veya yurt dışında aktarıldığı üçüncü kişileri bilme;</li>
  <li>eksik veya yanlış işlenmişse düzeltilmesini isteme;</li>
  <li>7. madde çerçevesinde silinmesini veya yok edilmesini isteme;</li>
  <li>düzeltme ve silme işlemlerinin aktarılan kişilere bildirilmesini isteme;</li>
  <li>yalnızca otomatik sistemlerle analiz sonucunda aleyhinize çıkan bir sonuca itiraz etme;</li>
  <li>kanuna aykırı işleme nedeniyle uğradığınız zararın giderilmesini isteme.</li>
</ul>
<p>Ayarlar'dan bilgilerinizi düzeltebilir, verilerinizi indirebilir ve hesabınızı silebilirsiniz. Diğer talepleriniz için 1. bölümdeki adreslere yazın; e-postayla başvuruyorsanız kayıtlı adresinizi kullanın. Başvurunuzu en geç 30 gün içinde, kural olarak ücretsiz yanıtlarız. Başvurunuz reddedilir, yanıt yetersiz kalır veya süresinde verilmezse 14. madde uyarınca Kişisel Verileri Koruma Kurulu'na şikâyette bulunabilirsiniz.</p>

<h2>7. Değişiklikler</h2>
<p>Bu metin değiştiğinde uygulama, devam etmeden önce size yeni sürümü gösterir. Türkçe ve İngilizce metinler arasında fark varsa Türkçe metin geçerlidir.</p>
{% endblock %}

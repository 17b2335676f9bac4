{% extends "legal/base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<h1>How Terazi handles your personal data</h1>
<p class="version">Version of {{ version_date|date:"j F Y" }}</p>

<aside>
  <ul>
    <li>The text in which you describe your issue is sorted on your phone and is never sent to us. We learn only the legal area that you choose.</li>
    <li>Messages and documents are end-to-end encrypted. We cannot read them.</li>
    <li>Calls are encrypted and are not recorded.</li>
    <li>There is no advertising or tracking, and we sell no data.</li>
    <li>You can download your data or delete your account in Settings.</li>
  </ul>
</aside>

<h2>1. Data controller</h2>
<p>This notice is given under article 10 of the Personal Data Protection Law no. 6698 (KVKK) by the company that operates Terazi:</p>
{% include "legal/en/operator.html" %}
<p>Terazi is a technology platform. It is not a law firm and is not a party to the lawyer–client relationship. The lawyer you choose is a separate data controller for what you share with them.</p>

<h2>2. What we hold, and why</h2>
<dl>
  <dt>Account</dt>
  <dd>E-mail address or phone number, name, date of birth, language, role, a hash of your password, and the version and time of your acceptance of these texts. We use them to open and protect your account, to check that you are 18 or over, and to reach you.</dd>
  <dt>Consultations</dt>
  <dd>Client, lawyer, legal area, type, time, status history, and when and for how long a call was connected. We use them to arrange the consultation and to work out whether its fee is due.</dd>
  <dt>Payments</dt>
  <dd>Amount, status and the payment provider's reference. You enter card details on the provider's page; they never reach us.</dd>
  <dt>Messages and documents</dt>
  <dd>Encrypted content that we cannot open, with its sender, size, file type, and the times of sending, delivery and reading. We hold them to deliver them.</dd>
  <dt>Encryption keys</dt>
  <dd>Your public key and, if you set up a backup, your private key in an encrypted form that we cannot open. We never see your recovery code.</dd>
  <dt>Notifications</dt>
  <dd>The notifications sent to you and your preferences. Their text names no legal area, person or content.</dd>
  <dt>Security records</dt>
  <dd>The names of signed-in devices, their times of use, and code requests and failed attempts. We use your IP address to connect you and to limit abuse.</dd>
  <dt>Lawyers only</dt>
  <dd>Name, photo, practice areas, city, languages, bar association, registry number, year of admission, fees, working hours, online status, verification decisions, and photos of the national ID and bar card. We use them to verify and list you.</dd>
</dl>

<h2>3. Method and legal grounds</h2>
<p>We collect this data electronically, through the app. We process it under article 5(2) of the KVKK: (c) to enter into and perform our contract with you; (ç) to meet legal obligations, such as keeping financial records; (e) to establish, exercise or protect a right; and (f) for our legitimate interest in keeping the service secure.</p>
<p>We treat identity photos and shared documents as special-category data. Identity photos are encrypted, only verification staff can open them, and each view is logged. Cover the religion and blood group fields if your card shows them: we do not need them. Special-category data that you choose to send to your lawyer is carried in encrypted form only, for the establishment, exercise or protection of a right under article 6(3)(d).</p>
<p>The suggested area and urgency are worked out on your phone and have no legal effect. We do not profile you.</p>

<h2>4. Who receives it</h2>
<ul>
  <li><strong>The other participant.</strong> Before accepting, the lawyer sees the client's name and the legal area, to check for a conflict of interest. Neither sees the other's e-mail address, phone number or date of birth. Phones in a direct call learn each other's IP address.</li>
  <li><strong>Members</strong> see a verified lawyer's profile, but never the registry number or identity photos.</li>
  <li><strong>Our hosting, payment, e-mail, SMS and notification providers</strong> receive what their service needs.</li>
  <li><strong>Courts and authorised public bodies</strong> receive data where the law requires it. We cannot give them readable messages or documents.</li>
</ul>
<p>Transfers follow article 8 of the KVKK, and any transfer abroad takes place only under the conditions of article 9.</p>

<h2>5. How long we keep it</h2>
<dl>
  <dt>Account, profile, key backups and notifications</dt>
  <dd>At most until you delete your account. They are then removed at once.</dd>
  <dt>Code requests and unfinished sign-ups</dt>
  <dd>One day. A code works for 10 minutes.</dd>
  <dt>Signed-in devices</dt>
  <dd>Until you sign out, or 30 days after the last use.</dd>
  <dt>National ID and bar card photos</dt>
  <dd>90 days after the decision, or 90 days after upload when there is no decision. Deleting the account removes them at once.</dd>
  <dt>Consultation and payment records</dt>
  <dd>10 years, as commercial records, and after that only while either participant has an account. Deleting your account removes their link to you.</dd>
  <dt>Encrypted messages and documents</dt>
  <dd>Until both participants have deleted their accounts.</dd>
  <dt>Public key</dt>
  <dd>It stays after deletion, with no link to you, because the other participant needs it to read the conversation.</dd>
</dl>
<p>Drafts and cached messages are stored encrypted on your phone, and are removed when you sign out.</p>

<h2>6. Your rights</h2>
<p>Under article 11 of the KVKK you may:</p>
<ul>
  <li>learn whether your data is processed, and ask for information about it;</li>
  <li>learn the purpose, and whether the data is used accordingly;</li>
  <li>know the third parties that receive it, in Türkiye or abroad;</li>
  <li>ask for incomplete or incorrect data to be corrected;</li>
  <li>ask for it to be erased or destroyed under article 7;</li>
  <li>ask that recipients be told of a correction or erasure;</li>
  <li>object to a result against you that arises solely from automated analysis;</li>
  <li>claim compensation for damage caused by unlawful processing.</li>
</ul>
<p>In Settings you can correct your details, download your data and delete your account. For any other request, write to an address in section 1, from your registered e-mail address if you write by e-mail. We answer within 30 days, normally free of charge. If we refuse, answer inadequately or do not answer in time, you may complain to the Personal Data Protection Board under article 14.</p>

<h2>7. Changes</h2>
<p>When this notice changes, the app shows you the new version before you continue. If the Turkish and English texts differ, the Turkish text applies.</p>
{% endblock %}

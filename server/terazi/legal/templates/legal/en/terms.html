{% extends "legal/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>The terms for using Terazi</h1>
<p class="version">Version of {{ version_date|date:"j F Y" }}</p>

<aside>
  <ul>
    <li>Terazi is a technology platform. It is not a law firm and is not a party to the lawyer–client relationship.</li>
    <li>Only the independent lawyer you choose gives legal advice.</li>
    <li>You see the fee before you pay, and all of it goes to the lawyer.</li>
    <li>Terazi is not an emergency service. In an emergency, call 112.</li>
  </ul>
</aside>

<h2>1. The parties</h2>
<p>These terms are an agreement between you and the company that operates Terazi. It begins when you accept them and confirm your account.</p>
{% include "legal/en/operator.html" %}

<h2>2. What Terazi does</h2>
<p>Terazi provides the tools to find a lawyer, book and pay for a consultation, and hold it by video, voice or message. The legal area and urgency that the app suggests come from automatic sorting of your text. They can be wrong, are not legal advice, and tell you nothing about your legal deadlines. Booking a consultation stops no deadline and gives the lawyer no power of attorney.</p>

<h2>3. Membership</h2>
<p>You must be 18 or over and give correct details. Your account is personal. Keep your password, codes and recovery code secret, and tell us if you think that someone else has used your account.</p>

<h2>4. The lawyer list</h2>
<p>We check each lawyer's bar association and registry details before listing them. That check is no recommendation or guarantee of any outcome. The list is in random order. It has no ranking, rating, review or advertising, and nobody can buy visibility.</p>

<h2>5. Fees and payment</h2>
<p>Signing up, sorting your issue and viewing the list are free. The lawyer sets the fee for a 30-minute consultation, and you see it in Turkish lira before you pay. We take no commission. The amount is reserved on your card when you book, and is charged when the consultation is completed. The lawyer issues the receipt.</p>

<h2>6. Cancellation and refunds</h2>
<dl>
  <dt>The lawyer declines, cancels, does not confirm in time or does not attend</dt>
  <dd>You pay nothing. A lawyer has 60 seconds to accept an instant call.</dd>
  <dt>You cancel before confirmation, or more than 24 hours before the start</dt>
  <dd>You pay nothing.</dd>
  <dt>You cancel a confirmed appointment later, or do not attend</dt>
  <dd>The lawyer's cancellation setting applies: a full refund or no refund. You see it before you pay.</dd>
  <dt>You need another time</dt>
  <dd>You can reschedule once, at least 24 hours before the start. The lawyer confirms again.</dd>
</dl>
<p>A lawyer can refund a fee that has been charged. Your bank decides how soon a released or refunded amount appears. Your rights under the Consumer Protection Law no. 6502 are not affected.</p>

<h2>7. Lawyers' duties</h2>
<p>Lawyers work independently and are responsible for their own services. They must keep their profile factual and current, and tell us at once if they may no longer practise. They must follow the Attorneyship Law no. 1136 and the rules of the profession, including those on confidentiality, conflicts of interest, advertising and the minimum fee tariff, and must meet their own tax obligations.</p>

<h2>8. Encryption</h2>
<p>Only you and the other participant hold the keys to your messages and documents. If you lose your phone or sign out without an encryption backup, nobody can restore your access to them, including us. Resetting your password does not restore a key.</p>

<h2>9. What is not allowed</h2>
<ul>
  <li>Posing as another person, or as a lawyer.</li>
  <li>Recording a call without the other participant's permission.</li>
  <li>Sending unlawful, threatening or harmful content.</li>
  <li>Making bookings that you do not intend to keep, collecting profiles in bulk, or disrupting the service.</li>
</ul>

<h2>10. Ending the agreement</h2>
<p>You can delete your account in Settings at any time, except during a consultation. Open consultations are then cancelled under section 6. The privacy notice says what is removed and what stays. We may remove a lawyer from the list or close an account for a serious breach of these terms, and will give the reason.</p>

<h2>11. Responsibility</h2>
<p>We take reasonable care to keep Terazi available and secure, but cannot promise that it is never interrupted. We are not responsible for a lawyer's advice or for the outcome of a legal matter. Nothing here limits liability for intent or gross negligence, or any liability that the law does not allow us to limit. What you write and share remains yours.</p>

<h2>12. Changes, law and disputes</h2>
<p>When these terms change, the app asks you to accept the new version. If you do not, you can still download your data and delete your account. Turkish law applies. Consumers may apply to the consumer arbitration committee or consumer court where they live. If the Turkish and English texts differ, the Turkish text applies.</p>
{% endblock %}

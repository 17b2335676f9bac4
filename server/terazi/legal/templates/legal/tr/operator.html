<dl>
  <dt>Unvan</dt>
  <dd>{{ operator.name }}</dd>
  <dt>Adres</dt>
  <dd>{{ operator.address }}</dd>
  <dt>E-posta</dt>
  <dd>{{ operator.email }}</dd>
  {% if operator.kep_address %}<dt>KEP adresi</dt><dd>{{ operator.kep_address }}</dd>{% endif %}
  {% if operator.mersis_number %}<dt>MERSİS numarası</dt><dd>{{ operator.mersis_number }}</dd>{% endif %}
</dl>

<dl>
  <dt>Company</dt>
  <dd>{{ operator.name }}</dd>
  <dt>Address</dt>
  <dd>{{ operator.address }}</dd>
  <dt>E-mail</dt>
  <dd>{{ operator.email }}</dd>
  {% if operator.kep_address %}<dt>Registered e-mail (KEP)</dt><dd>{{ operator.kep_address }}</dd>{% endif %}
  {% if operator.mersis_number %}<dt>MERSİS number</dt><dd>{{ operator.mersis_number }}</dd>{% endif %}
</dl>

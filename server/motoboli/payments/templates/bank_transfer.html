{% extends "layout.html" %}
{% block title %}Add funds{% endblock %}
{% block content %}
<section class="summary">
  <p>Pay {{ settings.bank_account_holder }}</p>
  <h1>{{ top_up.amount | rupees }}</h1>
</section>
<section>
  <h2>1. Send this exact amount</h2>
  <a class="button primary" href="{{ upi_url }}">Pay with a UPI app</a>
  <p>Or use IMPS, NEFT or RTGS, and write the reference in the remarks.</p>
  <dl>
    <div><dt>Reference</dt><dd>{{ top_up.payment_reference }}</dd></div>
    <div><dt>Account number</dt><dd>{{ settings.bank_account_number }}</dd></div>
    <div><dt>IFSC</dt><dd>{{ settings.bank_ifsc }}</dd></div>
    <div><dt>UPI ID</dt><dd>{{ settings.bank_upi_id }}</dd></div>
  </dl>
</section>
<section>
  <h2>2. Tell us that you have paid</h2>
  <form method="post">
    <label for="utr">UTR number</label>
    <input id="utr" name="utr" value="{{ utr }}" required autocomplete="off"
           autocapitalize="characters" aria-describedby="utr-message">
    {% if error %}
    <p id="utr-message" class="error" role="alert">{{ error }}</p>
    {% else %}
    <p id="utr-message">It is on your payment receipt. Our team checks it and adds the funds.</p>
    {% endif %}
    <button class="button primary">I have paid</button>
    <a class="button" href="{{ return_path }}">Finish later</a>
  </form>
</section>
{% endblock %}

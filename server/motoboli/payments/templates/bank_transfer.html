{% extends "layout.html" %}
{% from "components.html" import render_banner, render_summary %}
{% block title %}Add funds{% endblock %}
{% block content %}
{{ render_summary("Payment to " ~ settings.bank_account_holder, top_up.amount) }}

{# Only an unpaid top-up shows how to pay, so that nobody pays twice. #}
{% if top_up.is_awaiting_operator %}
  {% set form_title, submit_label = "Typed the wrong UTR?", "Update UTR" %}
  {{ render_banner("caution", "We are checking your payment", "You do not need to pay again.") }}
{% elif top_up.status == "failed" %}
  {% set form_title, submit_label = "Already sent the money?", "I have paid" %}
  {{ render_banner("negative", "This top-up failed", top_up.failure_reason or "") }}
{% else %}
  {% set form_title %}<span class="step-number">2</span> Tell us you have paid{% endset %}
  {% set submit_label = "I have paid" %}
  {% include "payment_instructions.html" %}
{% endif %}

<form class="card" method="post" novalidate>
  <h2>{{ form_title }}</h2>
  <div class="field">
    <label for="utr">UTR number</label>
    <input id="utr" name="utr" value="{{ utr }}" required autocomplete="off" spellcheck="false"
           autocapitalize="characters" enterkeyhint="send" aria-describedby="utr-message"
           {% if error %}aria-invalid="true" autofocus{% endif %}>
    {% if error %}
    <p id="utr-message" role="alert">{{ error }}</p>
    {% else %}
    <p id="utr-message">Your receipt shows it as UTR, UPI Ref No or UPI transaction ID.</p>
    {% endif %}
  </div>
  <button class="button primary">{{ submit_label }}</button>
  <a class="button secondary" href="{{ return_path }}">Back to wallet</a>
</form>
{% endblock %}

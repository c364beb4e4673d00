{% extends "layout.html" %}
{% block title %}Invalid payment link{% endblock %}
{% block content %}
<section class="result">
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="M12 7.5v5M12 16.5v.01" />
  </svg>
  <h1>This payment link no longer works</h1>
  <p>Go back to your wallet and tap Add Funds to start again.</p>
  <p>Already paid? Do not pay again. Call our team.</p>
</section>
<a class="button primary" href="{{ return_path }}">Back to wallet</a>
<a class="button secondary" href="tel:+91{{ support_phone }}">Call {{ support_phone }}</a>
{% endblock %}

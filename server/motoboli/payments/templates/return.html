{% extends "layout.html" %}
{% block title %}Back to your wallet{% endblock %}
{% block content %}
<section class="result">
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="M18 4H5a2 2 0 0 0 0 4h14a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V6M16 14h1" />
  </svg>
  <h1>Back to your wallet</h1>
  <p>You can close this page. Your MotoBoli wallet shows the status of this payment.</p>
</section>
{% endblock %}

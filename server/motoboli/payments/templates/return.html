{% extends "layout.html" %}
{% block title %}Back to your wallet{% endblock %}
{% block content %}
<section class="summary">
  <h1>MotoBoli</h1>
  <p>You can close this page. Your wallet shows the status of this payment.</p>
</section>
{% endblock %}

{% extends "layout.html" %}
{% block title %}Test checkout{% endblock %}
{% block content %}
<section class="summary">
  <p>Pay MotoBoli</p>
  <h1>{{ top_up.amount | rupees }}</h1>
</section>
<section>
  <h2>Test checkout</h2>
  <p>No money moves here. Choose how this payment ends.</p>
  <form method="post">
    <button class="button primary" name="is_paid" value="true">Confirm payment</button>
    <button class="button" name="is_paid" value="false">Fail payment</button>
    <a class="button" href="{{ return_path }}">Leave pending</a>
  </form>
</section>
{% endblock %}

{% extends "layout.html" %}
{% from "components.html" import render_banner, render_summary %}
{% block title %}Test checkout{% endblock %}
{% block content %}
{{ render_summary("Payment to MotoBoli", top_up.amount) }}
{{ render_banner("caution", "Test checkout", "No money moves here.") }}
<form class="card" method="post">
  <h2>How does this payment end?</h2>
  <button class="button primary" name="is_paid" value="true">Confirm payment</button>
  <button class="button negative" name="is_paid" value="false">Fail payment</button>
  <a class="button secondary" href="{{ return_path }}">Leave pending</a>
</form>
{% endblock %}

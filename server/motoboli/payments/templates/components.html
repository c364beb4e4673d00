{% macro render_summary(caption, amount) %}
<header class="summary">
  <p>{{ caption }}</p>
  <h1>{{ amount | rupees }}</h1>
</header>
{% endmacro %}

{# tone is "caution" or "negative". #}
{% macro render_banner(tone, title, message) %}
<div class="banner {{ tone }}" role="status">
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="M12 7.5v.01M12 11.5v5" />
  </svg>
  <div><strong>{{ title }}</strong> {{ message }}</div>
</div>
{% endmacro %}

{% macro render_detail(label, value) %}
<div class="detail">
  <dt>{{ label }}</dt>
  <dd>
    <span>{{ value }}</span>
    <button class="copy-button" type="button" aria-label="Copy {{ label }}">Copy</button>
  </dd>
</div>
{% endmacro %}

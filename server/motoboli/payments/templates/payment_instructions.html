{% from "components.html" import render_detail %}
<section class="card">
  <h2><span class="step-number">1</span> Send this exact amount</h2>
  <a class="button primary" href="{{ upi_url }}">Pay with a UPI app</a>
  <p>Above your UPI limit? Use IMPS, NEFT or RTGS, and write the reference in the remarks.</p>
  <dl>
    {{ render_detail("Reference", top_up.payment_reference) }}
    {{ render_detail("Account number", settings.bank_account_number) }}
    {{ render_detail("IFSC", settings.bank_ifsc) }}
    {{ render_detail("UPI ID", settings.bank_upi_id) }}
  </dl>
</section>
<script nonce="{{ script_nonce }}">{% include "copy_buttons.js" %}</script>

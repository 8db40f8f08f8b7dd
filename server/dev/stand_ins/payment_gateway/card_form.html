{% macro render_field(name, placeholder) %}
<div class="field">
  <label for="{{ name }}">{{ text[name] }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ fields[name] }}" placeholder="{{ placeholder }}"
         inputmode="numeric" autocomplete="off" dir="ltr"
         aria-invalid="{{ (name in invalid_fields) | lower }}">
  {% if name in invalid_fields %}<span class="field-error">{{ text[name ~ "_error"] }}</span>{% endif %}
</div>
{% endmacro -%}
<!doctype html>
<html lang="{{ charge.language }}" dir="{{ 'rtl' if charge.language == 'he' else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text.title }}</title>
  <style>
    * { box-sizing: border-box; margin: 0; }
    body { background: #eef2f0; color: #0a0a0a; font: 16px/1.4 system-ui, sans-serif; }
    header { background: linear-gradient(135deg, #008236, #016630); color: #fff; padding: 32px 20px 56px; text-align: center; }
    h1 { font-size: 16px; color: #dcf763; }
    .amount { font-size: 44px; font-weight: 700; }
    main { max-width: 420px; margin: -28px auto 0; padding: 0 16px 28px; }
    .card { display: grid; gap: 16px; padding: 20px; border-radius: 20px; background: #fff; box-shadow: 0 2px 12px #0001; }
    .row { display: flex; gap: 12px; }
    .field { display: grid; flex: 1; gap: 6px; align-content: start; }
    label { font-size: 14px; font-weight: 600; }
    input { width: 100%; height: 50px; padding: 0 14px; border: 2px solid transparent; border-radius: 14px; background: #f3f3f5; font: inherit; }
    input:focus { border-color: #008236; outline: none; }
    input[aria-invalid="true"] { border-color: #d4183d; }
    .field-error { color: #d4183d; font-size: 14px; }
    .alert { padding: 12px; border-radius: 14px; background: #fef2f2; color: #d4183d; }
    .primary { padding: 15px; border: 0; border-radius: 14px; background: #008236; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    .check { width: 72px; margin: auto; border-radius: 50%; background: #dcfce7; color: #016630; font-size: 36px; line-height: 72px; }
    .check, h2, aside { text-align: center; }
    aside { display: grid; gap: 8px; margin-top: 20px; color: #4a5565; font-size: 14px; }
    aside button { flex: 1; height: 48px; border: 1px solid #e5e7eb; border-radius: 24px; background: #fff; font: inherit; cursor: pointer; }
  </style>
</head>
<body>
  <header>
    <h1>{{ text.title }}</h1>
    <p class="amount">{{ amount }}</p>
    <p>{{ charge.description }}</p>
  </header>
  <main>
    {% if charge.status == "approved" %}
    <section class="card">
      <p class="check" aria-hidden="true">✓</p>
      <h2>{{ text.approved_message }}</h2>
      <a class="primary" href="{{ charge.return_url }}">{{ text.return }}</a>
    </section>
    {% else %}
    <form class="card" method="post">
      {% if charge.status == "declined" %}<p class="alert" role="alert">{{ text.declined_message }}</p>{% endif %}
      {{ render_field("number", "0000 0000 0000 0000") }}
      <div class="row">{{ render_field("expiry", "MM/YY") }}{{ render_field("cvv", "000") }}</div>
      <button class="primary" name="pay">{{ text.pay }} {{ amount }}</button>
    </form>
    <aside>
      <p>{{ text.test_cards }}</p>
      <div class="row">
        {% for outcome, number in test_cards.items() %}
        <button data-number="{{ number }}">{{ text[outcome] }}</button>
        {% endfor %}
      </div>
    </aside>
    <script>
      const form = document.querySelector('form');
      form.addEventListener('submit', () => {
        form.pay.disabled = true;
        form.pay.textContent = {{ text.processing | tojson }};
      });
      for (const button of document.querySelectorAll('[data-number]')) {
        button.addEventListener('click', () => {
          form.number.value = button.dataset.number.match(/\d{4}/g).join(' ');
          form.expiry.value = {{ test_expiry | tojson }};
          form.cvv.value = '123';
        });
      }
    </script>
    {% endif %}
  </main>
</body>
</html>

<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'he' else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#008236">
  <title>{{ title }} · {{ text.app_name }}</title>
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ text.app_name }}">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ (details + [highlight]) | select | join(' · ') }}">
  <meta property="og:url" content="{{ page_url }}">
  {% if photo_url %}<meta property="og:image" content="{{ photo_url }}">{% endif %}
  <style>
    * { box-sizing: border-box; margin: 0; }
    html { min-height: 100%; background: linear-gradient(160deg, #008236, #016630 55%, #014d24); }
    body { max-width: 440px; margin: auto; padding: 8px 16px 28px; color: #fff; font: 16px/1.45 Inter, Heebo, system-ui, sans-serif; }
    a { color: inherit; text-decoration: none; font-weight: 600; }
    header { display: flex; align-items: center; gap: 8px; margin-bottom: 8px; }
    header strong { flex: 1; font-size: 24px; }
    header a { padding: 14px 8px; }
    main { overflow: hidden; border-radius: 24px; background: #fff; color: #0a0a0a; box-shadow: 0 12px 32px #0003; }
    img { display: block; width: 100%; aspect-ratio: 2; object-fit: cover; background: #e6f3e8; }
    section { display: grid; gap: 14px; padding: 20px; overflow-wrap: anywhere; }
    h1 { font-size: 24px; line-height: 1.25; }
    .details { color: #4a5565; }
    .highlight { justify-self: start; padding: 6px 14px; border-radius: 999px; background: #dcfce7; color: #016630; font-weight: 600; }
    .button { flex: 1; padding: 15px 8px; border-radius: 14px; background: #008236; color: #fff; text-align: center; }
    .button:active { opacity: 0.7; }
    .stores { display: flex; gap: 8px; }
    .stores .button { background: #e6f3e8; color: #016630; }
    .hint { color: #5f6b66; font-size: 14px; text-align: center; }
    footer { margin-top: 20px; color: #dcf763; font-weight: 600; text-align: center; }
  </style>
</head>
<body>
  <header>
    <svg width="28" height="28" viewBox="0 0 100 100" aria-hidden="true">
      <path d="M56 44V4a40 40 0 0 1 40 40z" fill="#dcf763"/>
      <path d="M47 47H7A40 40 0 0 1 47 7zM47 53v40A40 40 0 0 1 7 53zM53 53h40a40 40 0 0 1-40 40z" fill="#fff"/>
    </svg>
    <strong>{{ text.app_name }}</strong>
    {% if language == "he" %}<a href="?lang=en" lang="en">English</a>
    {% else %}<a href="?lang=he" lang="he">עברית</a>{% endif %}
  </header>
  <main>
    {% if photo_url %}<img src="{{ photo_url }}" alt="">{% endif %}
    <section>
      <h1>{{ title }}</h1>
      <div class="details">{% for detail in details %}<p>{{ detail }}</p>{% endfor %}</div>
      {% if highlight %}<p class="highlight">{{ highlight }}</p>{% endif %}
      <a class="button" href="{{ app_url }}">{{ text.open_app }}</a>
      <p class="hint">{{ text.install_hint }}</p>
      {% if app_store_url or play_store_url %}
      <div class="stores">
        {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
        {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
      </div>
      {% endif %}
    </section>
  </main>
  <footer>{{ text.tagline }}</footer>
</body>
</html>

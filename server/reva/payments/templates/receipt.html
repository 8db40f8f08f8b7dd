{#- Mail clients drop style sheets and the attributes of <html>, so everything is inline. -#}
{%- set direction, end_side = ("rtl", "left") if language == "he" else ("ltr", "right") -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
</head>
<body style="margin: 0; padding: 20px 12px; background: #eef2f0;">
  <div dir="{{ direction }}" style="max-width: 480px; margin: 0 auto; color: #0a0a0a; font: 15px/1.5 Arial, sans-serif;">
    <div style="padding: 28px 20px; border-radius: 20px 20px 0 0; background: #016630; color: #ffffff; text-align: center;">
      <h1 style="margin: 0; color: #dcf763; font-size: 16px;">{{ title }}</h1>
      <p style="margin: 0; font-size: 40px; font-weight: bold;">{{ amount }}</p>
      <p style="margin: 0;">{{ message }}</p>
    </div>
    <div style="padding: 8px 20px; border-radius: 0 0 20px 20px; background: #ffffff;">
      <table style="width: 100%; border-collapse: collapse;">
        {%- for label, value in rows.items() %}
        <tr{% if not loop.last %} style="border-bottom: 1px solid #e5e7eb;"{% endif %}>
          <td style="padding: 12px 0; color: #5f6b66;">{{ label }}</td>
          <td style="padding: 12px 0; text-align: {{ end_side }};"><span dir="auto">{{ value }}</span></td>
        </tr>
        {%- endfor %}
      </table>
    </div>
    <p style="color: #4a5565; font-size: 12px; text-align: center;">{{ footer }}</p>
  </div>
</body>
</html>

<!doctype html>
<html lang="{{ language }}"{% if is_dark %} class="dark"{% endif %}>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Terazi</title>
    <style>
      :root { --background: #F5F3EE; --surface: #FCFBF9; --text: #0B1B32; --muted: #5A6270; --accent: #7F5F0B; --border: #E2DDD0; }
      :root.dark { --background: #0A0F1E; --surface: #111A33; --text: #F3F5F9; --muted: #9DA8BC; --accent: #E2C263; --border: #223158; color-scheme: dark; }
      /* -apple-system-body follows the iOS text size setting; other browsers ignore it. */
      html { font: 16px Inter, system-ui, sans-serif; font: -apple-system-body; }
      body { max-width: 42rem; margin: 0 auto; padding: 8px 20px 48px; background: var(--background); color: var(--text); font-size: 0.95rem; line-height: 1.55; overflow-wrap: break-word; }
      h1 { margin: 8px 0 4px; font-size: 1.5rem; font-weight: 600; line-height: 1.25; }
      h2 { margin: 28px 0 8px; color: var(--accent); font-size: 1.05rem; font-weight: 600; }
      ul { padding-left: 20px; }
      li { margin: 6px 0; }
      aside, dl { margin: 16px 0; padding: 4px 16px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
      dt { padding-top: 12px; font-weight: 600; }
      dd { margin: 2px 0 12px; color: var(--muted); }
      dd + dt { border-top: 1px solid var(--border); }
      strong { font-weight: 600; }
      .version { margin: 0; color: var(--muted); font-size: 0.85rem; }
    </style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>

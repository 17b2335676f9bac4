<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test bank</title>
    <style>
      body {
        margin: 0;
        padding: 48px 24px;
        background: #fff;
        color: #111827;
        font: 16px/1.5 system-ui, sans-serif;
        text-align: center;
      }
      strong {
        font-size: 32px;
      }
      button {
        width: 100%;
        height: 50px;
        margin-top: 12px;
        border: 1px solid #1d4ed8;
        border-radius: 8px;
        background: #fff;
        color: #1d4ed8;
        font: inherit;
      }
      #approve {
        background: #1d4ed8;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Test bank</h1>
      <p>3-D Secure check of the development gateway. No real card is charged.</p>
      <p><strong>{{ amount|floatformat:"-2g" }} TRY</strong></p>
      <form method="post">
        <input type="hidden" name="token" value="{{ token }}" />
        <button id="approve" name="decision" value="approve">Approve</button>
        <button id="decline" name="decision" value="decline">Decline</button>
      </form>
    </main>
  </body>
</html>

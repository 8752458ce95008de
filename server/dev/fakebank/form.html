<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Texts.badge}}</title>
    <style>
      :root {
        color-scheme: light dark;
        --surface: #fff;
        --text: #10121c;
        --muted: #565d73;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --surface: #12141f;
          --text: #f4f5fa;
          --muted: #a6adc2;
        }
      }
      body {
        max-width: 420px;
        margin: 0 auto;
        padding: 20px;
        background: var(--surface);
        color: var(--text);
        font:
          15px/1.4 Inter,
          system-ui,
          sans-serif;
      }
      h1 {
        margin: 12px 0 4px;
        font-size: 24px;
        letter-spacing: -0.02em;
      }
      p {
        margin: 0 0 20px;
        color: var(--muted);
      }
      form {
        display: grid;
        gap: 12px;
      }
      button {
        min-height: 48px;
        border: 0;
        border-radius: 18px;
        background: none;
        color: var(--muted);
        font: inherit;
        font-weight: 600;
        cursor: pointer;
        transition: transform 0.1s;
      }
      button:active {
        transform: scale(0.98);
        opacity: 0.85;
      }
      .badge {
        display: inline-block;
        padding: 4px 12px;
        border-radius: 999px;
        background: #fff1c9;
        color: #6f4a00;
        font-size: 13px;
        font-weight: 600;
      }
      .card {
        display: grid;
        grid-template-columns: 1fr auto;
        align-items: center;
        gap: 18px 12px;
        padding: 18px 20px;
        color: #fff;
        font-size: 14px;
        font-weight: 500;
        text-align: left;
      }
      .mir {
        background: linear-gradient(120deg, #075c3a, #0c8152);
      }
      .visa {
        background: linear-gradient(120deg, #15206b, #2547c9);
      }
      .mastercard {
        background: linear-gradient(120deg, #33364a, #7d2c3d);
      }
      .brand {
        font-size: 20px;
        font-weight: 700;
      }
      .chip {
        justify-self: end;
        width: 36px;
        height: 26px;
        border-radius: 6px;
        background: linear-gradient(135deg, #ffe59a, #d9a52e);
      }
      .result {
        padding-top: 18vh;
        text-align: center;
      }
      .result svg {
        width: 40px;
        padding: 24px;
        border-radius: 50%;
        fill: none;
        stroke-linecap: round;
        stroke-linejoin: round;
        stroke-width: 2;
      }
      .linked svg {
        background: #dcf5e5;
        stroke: #0a7a43;
      }
      .rejected svg {
        background: #fde3e6;
        stroke: #c01f36;
      }
    </style>
  </head>
  <body>
    <span class="badge">{{.Texts.badge}}</span>
    {{if eq .Status "pending"}}
    <main>
      <h1>{{.Texts.title}}</h1>
      <p>{{.Texts.note}}</p>
      <form method="post">
        {{range .Cards}}
        <button class="card {{.Brand}}" name="token" value="{{.Token}}" data-testid="{{.Token}}">
          <span class="brand">{{index $.Texts (print .Brand)}}</span>
          <span class="chip"></span>
          <span
            >{{if eq .Token
            $.DeclineToken}}{{$.Texts.declines}}{{else}}{{$.Texts.approves}}{{end}}</span
          >
          <span>•••• {{.Last4}}</span>
        </button>
        {{end}}
        <button data-testid="reject">{{.Texts.reject}}</button>
      </form>
    </main>
    {{else}}
    <main class="result {{.Status}}">
      <svg viewBox="0 0 24 24" aria-hidden="true">
        {{if eq .Status "linked"}}
        <path d="m4 13 5 5L20 6" />
        {{else}}
        <path d="M6 6l12 12M18 6 6 18" />
        {{end}}
      </svg>
      <h1>{{index .Texts .Status}}</h1>
      <p>{{.Texts.return}}</p>
    </main>
    {{end}}
  </body>
</html>

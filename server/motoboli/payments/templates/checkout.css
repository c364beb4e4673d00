:root { color-scheme: light dark; --brand: #4f46e5; --page: #f8fafc; --card: #fff; --border: #e2e8f0; --text: #0f172a; --muted: #5b6b82; --negative: #b91c1c; }
@media (prefers-color-scheme: dark) {
  :root { --brand: #5b5ef0; --page: #0f172a; --card: #1e293b; --border: #334155; --text: #f1f5f9; --muted: #a3b1c6; --negative: #fca5a5; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 14px/1.45 system-ui, sans-serif; }
main, section, form, dl { display: grid; gap: 12px; }
main { max-width: 440px; margin: auto; padding: 16px; }
section { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
h1 { font-size: 34px; letter-spacing: -0.02em; }
h2 { font-size: 16px; }
p, dt { color: var(--muted); }
dl div { display: flex; justify-content: space-between; gap: 16px; }
dd { font-weight: 600; text-align: right; overflow-wrap: anywhere; user-select: all; }
label { font-weight: 600; }
input, .button { width: 100%; min-height: 52px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); color: var(--text); font: inherit; font-size: 16px; }
input { padding: 0 16px; }
.button { display: grid; place-items: center; font-weight: 600; text-decoration: none; }
.primary { border: 0; background: var(--brand); color: #fff; }
.summary { gap: 4px; text-align: center; }
.error { color: var(--negative); }

@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('/checkout/fonts/inter-regular.woff2');
}

@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 600;
  src: url('/checkout/fonts/inter-semibold.woff2');
}

/* The colours repeat the app's theme tokens. */
:root {
  color-scheme: light dark;
  --brand: #4f46e5;
  --brand-deep: #4338ca;
  --on-brand: #fff;
  --brand-text: #4f46e5;
  --brand-tint: #eef2ff;
  --page: #f8fafc;
  --card: #fff;
  --muted-fill: #edf1f7;
  --border: #e2e8f0;
  --text: #0f172a;
  --muted-text: #5b6b82;
  --negative: #b91c1c;
  --negative-tint: #fee2e2;
  --caution: #92400e;
  --caution-tint: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #5b5ef0;
    --brand-text: #a5b4fc;
    --brand-tint: #292d63;
    --page: #0f172a;
    --card: #1e293b;
    --muted-fill: #2a384d;
    --border: #334155;
    --text: #f1f5f9;
    --muted-text: #a3b1c6;
    --negative: #fca5a5;
    --negative-tint: #5f1a1a;
    --caution: #fcd34d;
    --caution-tint: #4a2b08;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

/* Keeps the error and the submit button in view below a focused field. */
html {
  scroll-padding-bottom: 120px;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
.card {
  display: grid;
  gap: 12px;
}

main {
  max-width: 440px;
  margin: auto;
  padding: 16px;
}

h1,
h2,
strong,
label,
dd {
  font-weight: 600;
}

h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 16px;
}

p,
dt {
  color: var(--muted-text);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.summary {
  padding: 20px;
  border-radius: 20px;
  background: radial-gradient(
      circle at 96% 0,
      rgb(255 255 255 / 10%) 88px,
      transparent 89px
    )
    var(--brand-deep);
  color: var(--on-brand);
}

.summary p {
  color: inherit;
}

.summary h1 {
  font-size: 34px;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.step-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-size: 14px;
}

.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
}

.banner strong {
  display: block;
}

.caution {
  background: var(--caution-tint);
  color: var(--caution);
}

.negative {
  background: var(--negative-tint);
  color: var(--negative);
}

dl {
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
}

.detail {
  position: relative;
  padding: 8px 60px 8px 0;
}

.detail + .detail {
  border-top: 1px solid var(--border);
}

dt {
  font-size: 12px;
}

/* A slashed zero tells 0 from O in an IFSC or a reference. */
dd,
input {
  font-size: 16px;
  font-variant-numeric: slashed-zero;
}

button,
input {
  border: 0;
  font-family: inherit;
}

.copy-button {
  position: absolute;
  top: calc(50% - 22px);
  right: -8px;
  width: 68px;
  height: 44px;
  border-radius: 14px;
  background: none;
  color: var(--brand-text);
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}

.copy-button:active {
  background: var(--brand-tint);
}

.field {
  display: grid;
  gap: 8px;
}

.field p {
  font-size: 13px;
}

input {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--page);
  color: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--negative);
  outline-color: var(--negative);
}

input[aria-invalid='true'] + p {
  color: var(--negative);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 16px;
  font-size: 16px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}

.primary {
  background: var(--brand);
  color: var(--on-brand);
}

.secondary {
  background: var(--muted-fill);
  color: var(--text);
}

.result {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  /* Leaves room for two buttons. */
  min-height: calc(100vh - 160px);
  padding: 16px;
  text-align: center;
}

.result h1 {
  font-size: 22px;
  letter-spacing: -0.01em;
}

.result .icon {
  width: 104px;
  height: 104px;
  margin-bottom: 12px;
  padding: 28px;
  overflow: visible;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand-text);
}

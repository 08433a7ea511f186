@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url("figtree-latin-400-normal.woff2") format("woff2");
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url("figtree-latin-600-normal.woff2") format("woff2");
}

/* The app's palette. A browser test compares these values with it. */
:root {
  color-scheme: light dark;
  --page: #f7f8f9;
  --card: #ffffff;
  --edge: #e8ebee;
  --well: #eceef1;
  --ink: #16181a;
  --muted: #5a6370;
  --accent: #08756b;
  --on-accent: #ffffff;
  --up: #15753f;
  --down: #c22b2b;
  --warn: #8a5a00;
  --gold: #f4be4f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #151617;
    --card: #232529;
    --edge: #232529;
    --well: #30333a;
    --ink: #f5f6f7;
    --muted: #a0a8b5;
    --accent: #3ccfb9;
    --on-accent: #06241f;
    --up: #4ed18a;
    --down: #ff8078;
    --warn: #f0b94a;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 0 20px 32px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem / 1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a,
button,
input {
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
}

:is(a, button):active,
button:disabled {
  opacity: 0.6;
}

header,
.brand,
.copy-row,
dl > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

.brand {
  min-height: 64px;
  font-size: 1.125rem;
  font-weight: 600;
}

.brand img {
  width: 32px;
  height: 32px;
}

main,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--card);
}

.centered {
  align-items: center;
  text-align: center;
}

h1,
strong,
dd {
  font-weight: 600;
}

strong {
  word-break: break-all;
  text-wrap: balance;
}

.heading {
  font-size: 1.5rem;
}

.long-amount {
  font-size: 1.25rem;
}

.store,
.muted,
dt {
  color: var(--muted);
}

.muted,
.notice,
.error,
.chip,
dl {
  font-size: 0.875rem;
}

dd {
  flex: 1;
  text-align: right;
}

.badge,
.outcome {
  background: color-mix(in srgb, currentColor 10%, transparent);
}

.badge {
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

#countdown:not(:empty)::before {
  content: "· ";
}

.awaiting,
.underpaid,
.notice {
  background: color-mix(in srgb, var(--gold) 16%, transparent);
  color: var(--warn);
}

.confirming {
  color: var(--accent);
}

.paid {
  color: var(--up);
}

.expired {
  color: var(--muted);
}

.notice {
  padding: 11px 14px;
  border-radius: 12px;
}

.outcome {
  width: 88px;
  height: 88px;
  padding: 22px;
  border-radius: 50%;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Black on white in both themes, since many scanners read nothing else. */
.qr {
  display: grid;
  width: 228px;
  padding: 16px;
  border-radius: 16px;
  background: white;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.centered .chips {
  justify-content: center;
}

.chip,
.button,
.text-button {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  text-align: center;
  cursor: pointer;
}

.chip {
  padding: 0 14px;
  border-radius: 22px;
  background: var(--well);
  font-weight: 600;
}

.button,
.chip[aria-current="true"] {
  background: var(--accent);
  color: var(--on-accent);
}

.chip:has(:checked) {
  background: var(--accent);
  color: var(--on-accent);
}

.chip input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.button {
  min-height: 56px;
  padding: 4px 12px;
  border-radius: 16px;
  font-size: 1.125rem;
}

.button.secondary {
  background: var(--well);
  color: var(--ink);
}

.text-button {
  background: none;
  color: var(--accent);
}

.copy-row > div,
.field {
  display: grid;
  gap: 4px;
}

legend {
  margin-bottom: 4px;
}

.field input {
  width: 100%;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--well);
  font-size: 1.5rem;
}

.error {
  color: var(--down);
}

.error:empty,
.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

:focus-visible,
.chip:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

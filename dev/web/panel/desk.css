:root {
  color-scheme: light dark;
  --ground: light-dark(#e6e9ed, #0c0d0e);
  --card: light-dark(#fff, #232529);
  --well: light-dark(#eceef1, #30333a);
  --muted: light-dark(#5a6370, #a0a8b5);
  --accent: light-dark(#08756b, #3ccfb9);
}

body {
  margin: 0;
  background: var(--ground);
  font:
    14px / 1.4 system-ui,
    sans-serif;
}

#desk {
  display: flex;
  gap: 28px;
  justify-content: safe center;
  align-items: center;
  height: 100vh;
}

iframe,
aside {
  flex: none;
  height: min(844px, 100vh - 40px);
}

iframe {
  width: 390px;
  border: 8px solid light-dark(#16181a, #3a3e46);
  border-radius: 32px;
}

aside {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 340px;
  overflow-y: auto;
}

section {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

section,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

h2,
p {
  margin: 0;
  font-size: 15px;
}

p,
small {
  color: var(--muted);
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.row {
  display: flex;
  gap: 6px;
  align-items: center;
}

.row > :first-child {
  flex: 1;
}

button,
input,
select {
  min-width: 0;
  padding: 8px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--well);
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

button {
  color: var(--accent);
  font-weight: 600;
}

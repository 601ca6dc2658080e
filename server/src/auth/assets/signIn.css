@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/auth/font.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --outline: #c9d1db;
  --text: #111827;
  --text-secondary: #5b6777;
  --accent: #0b7483;
  --accent-container: #e6f5f7;
  --error: #c62828;
  --error-container: #fdecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0d0d;
    --surface: #191919;
    --outline: #3d3d3d;
    --text: #fafafa;
    --text-secondary: #a6a6a6;
    --accent: #5cc6d4;
    --accent-container: #16292c;
    --error: #f87171;
    --error-container: #2e1717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
}

main {
  display: grid;
  gap: 16px;
  max-width: 420px;
  margin: auto;
  padding: min(8vh, 64px) 24px 32px;
  overflow-wrap: anywhere;
}

svg {
  width: 64px;
  margin-bottom: 8px;
}

h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.5px;
}

p {
  color: var(--text-secondary);
}

strong {
  color: var(--text);
  font-weight: 600;
}

form {
  display: grid;
  gap: 8px;
}

label {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 17px;
}

input[name='verificationCode'] {
  min-height: 64px;
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 10px;
  text-align: center;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

button {
  min-height: 52px;
  margin-top: 8px;
  border: 0;
  border-radius: 14px;
  background: #46b7c6;
  color: #06282e;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
}

button:active {
  opacity: 0.7;
}

.secondary {
  display: grid;
  place-items: center;
  min-height: 44px;
  margin: 0;
  background: none;
  color: var(--accent);
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
}

[role='alert'],
[role='status'] {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 500;
}

[role='alert'] {
  background: var(--error-container);
  color: var(--error);
}

[role='status'] {
  background: var(--accent-container);
  color: var(--accent);
}

/* The colours, and their names, are those of src/assets/palette.js. */
:root {
  color-scheme: light dark;
  --primary: #c2411c;
  --on-primary: #ffffff;
  --header: #c2411c;
  --background: #f7f3f0;
  --surface: #ffffff;
  --text: #241c19;
  --muted: #6b605b;
  --outline: #958983;
  --accent: #c2411c;
  --danger: #a3123f;
  --notice-text: #6b4a00;
  --notice-fill: #fff1cc;
  --shadow: rgba(36, 28, 25, 0.14);
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #5c2210;
    --background: #14100f;
    --surface: #26201d;
    --text: #f5eeea;
    --muted: #bdb1aa;
    --outline: #8c807a;
    --accent: #ff9a73;
    --danger: #ff9cb8;
    --notice-text: #ffdf94;
    --notice-fill: #3d2f0c;
    --shadow: rgba(0, 0, 0, 0.5);
  }
}

[hidden] {
  display: none !important;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
}

.column {
  max-width: 42rem;
  margin: 0 auto;
  padding: 0 1rem;
}

header {
  padding: 0.5rem 0 1.25rem;
  background: var(--header);
  color: var(--on-primary);
}

.brand {
  display: inline-flex;
  min-height: 3rem;
  color: inherit;
  text-decoration: none;
  align-items: center;
  gap: 0.5rem;
  font-weight: 600;
}

h1 {
  margin: 0.25rem 0 0;
  font-size: 1.625rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

section,
form {
  margin-top: 1rem;
  padding: 1rem;
  border-radius: 0.625rem;
  background: var(--surface);
  box-shadow: 0 1px 3px var(--shadow);
}

section > * {
  margin: 0;
}

section > * + *,
li + li {
  margin-top: 0.625rem;
}

ul,
ol {
  padding-left: 1.25rem;
}

label {
  display: block;
  margin-bottom: 0.25rem;
  font-weight: 600;
}

input,
button,
.button {
  width: 100%;
  min-height: 3rem;
  padding: 0.625rem 0.75rem;
  border-radius: 0.5rem;
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--danger);
}

button,
.button {
  display: grid;
  place-content: center;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

button.danger {
  background: var(--danger);
  color: var(--surface);
}

button:active,
.button:active {
  opacity: 0.8;
}

.event-code {
  font:
    700 2rem/1.2 ui-monospace,
    monospace;
  letter-spacing: 0.12em;
  user-select: all;
}

.field {
  margin-bottom: 1rem;
}

.error {
  margin: 0.25rem 0 0;
  color: var(--danger);
  font-size: 0.875rem;
}

.notice {
  margin: 1rem 0 0;
  padding: 0.75rem 1rem;
  border-radius: 0.5rem;
  background: var(--notice-fill);
  color: var(--notice-text);
}

.notice a {
  color: inherit;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 0.75rem 0 1.5rem;
}

nav a {
  padding: 0.875rem 0.5rem;
  color: var(--muted);
  font-size: 0.875rem;
}

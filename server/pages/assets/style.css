/* The colours are those of src/assets/palette.js. */
:root {
  --primary: #c2411c;
  --background: #f7f3f0;
  --surface: #ffffff;
  --text: #241c19;
  --muted: #6b605b;
  --outline: #958983;
  --tag-text: #8f2c12;
  --danger: #a3123f;
  --notice-text: #6b4a00;
  --notice-fill: #fff1cc;
  --shadow: rgba(36, 28, 25, 0.14);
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
  color: var(--tag-text);
}

.column {
  max-width: 42rem;
  margin: 0 auto;
  padding: 0 1rem;
}

header {
  padding: 0.75rem 0 1.25rem;
  background: var(--primary);
  color: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-weight: 600;
}

h1 {
  margin: 0.75rem 0 0;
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

ul {
  padding-left: 1.25rem;
}

label {
  display: block;
  margin-bottom: 0.25rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 3rem;
  padding: 0 0.75rem;
  border: 1px solid var(--outline);
  border-radius: 0.5rem;
  font: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--danger);
}

button {
  border: 0;
  background: var(--danger);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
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

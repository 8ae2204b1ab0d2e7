/* eslint-env browser */

// The code is in the address's fragment, which the server never sees.
const showCode = () => {
  const output = document.getElementById('code');
  const {min, max} = output.dataset;
  const code = location.hash
    .slice(1)
    .split(/[?&.,)]/)[0]
    .replace(/-|%20/g, '')
    .toUpperCase();
  const isCode = new RegExp(`^[A-Z0-9]{${min},${max}}$`).test(code);

  output.textContent = code;
  document.getElementById('has-code').hidden = !isCode;
  document.getElementById('no-code').hidden = isCode;
};

showCode();
addEventListener('hashchange', showCode);

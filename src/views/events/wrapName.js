const NARROW = /[ -?a-z]/;

// On the safe side for any bold typeface: capitals, emoji and the letters of
// other scripts each count as a whole em.
const widthInEms = text =>
  [...text].reduce((sum, letter) => sum + (NARROW.test(letter) ? 0.6 : 1), 0);

// SVG text does not wrap. Lines break at spaces, or inside a word that is too
// long for a line of its own.
const wrapName = (name, emsPerLine) => {
  const fits = text => widthInEms(text.trimEnd()) <= emsPerLine;
  const pieces = name
    .match(/\S+\s*/g)
    .flatMap(word => (fits(word) ? [word] : word.match(/.\p{M}*/gu)));
  const lines = [''];
  for (const piece of pieces) {
    const line = lines.pop();
    lines.push(...(fits(line + piece) ? [line + piece] : [line, piece]));
  }
  return lines.map(line => line.trimEnd());
};

export {wrapName};

// The phone's own typeface, at sizes that grow with its text setting.
const type = {
  display: {fontSize: 38, fontWeight: '700'},
  title: {fontSize: 22, fontWeight: '600'},
  heading: {fontSize: 17, fontWeight: '700'},
  body: {fontSize: 16},
  button: {fontSize: 16, fontWeight: '700'},
  label: {fontSize: 14, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 19},
  tag: {fontSize: 13, fontWeight: '700'},
  caption: {fontSize: 12},
};

// Text in bars of fixed width, and text that is large already, grows less.
const LIMITED_FONT_SCALE = 1.3;

export {LIMITED_FONT_SCALE, type};

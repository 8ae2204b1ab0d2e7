// `primary`, `header`, `stealth`, `toast` and the three bands are fills under
// `onPrimary`. `accent`, `success` and `danger` are for text and icons on a card.
const light = {
  primary: '#C2411C',
  onPrimary: '#FFFFFF',
  header: '#C2411C',
  stealth: '#2B2733',
  toast: '#2B2733',
  background: '#F7F3F0',
  surface: '#FFFFFF',
  sunken: '#EDE7E3',
  text: '#241C19',
  muted: '#6B605B',
  faint: '#B5AAA4',
  line: '#E6DED9',
  outline: '#958983',
  accent: '#C2411C',
  success: '#1B6E60',
  danger: '#A3123F',
  dangerFill: '#FCE4EB',
  tagText: '#8F2C12',
  tagFill: '#FBE4DA',
  noticeText: '#6B4A00',
  noticeFill: '#FFF1CC',
  excellent: '#6B35B5',
  strong: '#1B6E60',
  good: '#1F62A8',
  shadow: 'rgba(36, 28, 25, 0.14)',
  scrim: 'rgba(36, 28, 25, 0.55)',
};

// For dark halls: a dim header, and cards lighter than the ground behind them.
const dark = {
  primary: '#C2411C',
  onPrimary: '#FFFFFF',
  header: '#5C2210',
  stealth: '#302B3D',
  toast: '#4A4458',
  background: '#14100F',
  surface: '#26201D',
  sunken: '#38302C',
  text: '#F5EEEA',
  muted: '#BDB1AA',
  faint: '#6B605B',
  line: '#3D3430',
  outline: '#8C807A',
  accent: '#FF9A73',
  success: '#6FD1BC',
  danger: '#FF9CB8',
  dangerFill: '#4A1727',
  tagText: '#FFC4AD',
  tagFill: '#4A2518',
  noticeText: '#FFDF94',
  noticeFill: '#3D2F0C',
  excellent: '#7E4BC6',
  strong: '#1E7A6A',
  good: '#2A6FB8',
  shadow: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const palettes = {light, dark};

// For avatars and the sign that two people hold up. White text reads on each.
const hues = {
  purple: '#7B4A91',
  blue: '#1F62A8',
  green: '#1B6E60',
  gold: '#7D5F14',
  red: '#B3261E',
  pink: '#B82E75',
  teal: '#0B6A80',
  indigo: '#4343A8',
  brown: '#6B4536',
  olive: '#55691A',
  orange: '#A84A0C',
  grey: '#55657A',
  black: '#241C19',
};

export {hues, palettes};

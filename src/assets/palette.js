const palette = {
  primary: '#C2411C',
  onPrimary: '#FFFFFF',
  background: '#F7F3F0',
  surface: '#FFFFFF',
  sunken: '#EDE7E3',
  text: '#241C19',
  muted: '#6B605B',
  faint: '#B5AAA4',
  line: '#E6DED9',
  outline: '#958983',
  tagText: '#8F2C12',
  tagFill: '#FBE4DA',
  strong: '#1B6E60',
  good: '#55657A',
  danger: '#B3261E',
  stealth: '#2B2733',
  noticeText: '#6B4A00',
  noticeFill: '#FFF1CC',
  shadow: 'rgba(36, 28, 25, 0.14)',
  scrim: 'rgba(36, 28, 25, 0.55)',
};

// For avatars and the sign that two people hold up. White text reads on each.
const hues = {
  purple: '#7B4A91',
  blue: '#1F62A8',
  green: '#1B6E60',
  gold: '#7D5F14',
  red: '#B3261E',
  pink: '#B82E75',
  grey: '#55657A',
  black: '#241C19',
};

export {hues, palette};

const spacing = {tiny: 4, small: 8, medium: 12, large: 16, huge: 24};

const radius = {control: 8, panel: 12, bubble: 16, round: 999};

// The least height and width of anything that can be pressed.
const TOUCH_SIZE = 48;

export {TOUCH_SIZE, radius, spacing};

import {Vibration} from 'react-native';

// iOS ignores the length, and gives its one standard buzz.
const PULSE_MILLISECONDS = 60;

const vibration = {pulse: () => Vibration.vibrate(PULSE_MILLISECONDS)};

export {vibration};

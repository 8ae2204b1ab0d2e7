import {maskObscenity} from '../../utils/maskObscenity';

// An event as an attendee's screen shows it.
const maskEvent = event => ({
  ...event,
  name: maskObscenity(event.name),
  tags: [...new Set(event.tags.map(maskObscenity))],
});

export {maskEvent};

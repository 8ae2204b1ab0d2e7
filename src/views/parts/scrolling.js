import {spacing} from '../../assets/spacing';

// What every scrolling body of a screen shares.
const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    gap: spacing.medium,
    padding: spacing.large,
  },
};

export {scrolling};

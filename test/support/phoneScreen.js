import {fireEvent, screen, within} from '@testing-library/react-native';

const CONTROL = /^(button|checkbox|link|radio|switch|tab)$/;

// What a person can do with one phone's screen, and read on it. `act` runs an
// action and waits for all that follows from it.
const phoneScreen = (testId, act) => {
  const view = () => within(screen.getByTestId(testId));
  // The last is the topmost, as in a dialog.
  const control = name => view().getAllByRole(CONTROL, {name}).at(-1);
  const field = label => view().getByLabelText(label);
  const count = text => view().queryAllByText(text).length;

  return {
    view,
    control,
    field,
    count,
    shows: text => count(text) > 0,
    hasControl: name => view().queryAllByRole(CONTROL, {name}).length > 0,
    press: async (...names) => {
      for (const name of names) {
        await act(() => fireEvent.press(control(name)));
      }
    },
    fill: async fields => {
      for (const [label, text] of Object.entries(fields)) {
        await act(() => fireEvent.changeText(field(label), text));
      }
    },
  };
};

export {phoneScreen};

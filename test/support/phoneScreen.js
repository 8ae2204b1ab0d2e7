import {fireEvent, screen, within} from '@testing-library/react-native';

const CONTROL = /^(button|checkbox|link|radio|switch|tab)$/;

let tapTime = 0;
const nextTapTime = () => (tapTime += 10000);

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

// What a person can do with one phone's screen, and read on it. `act` runs an
// action and waits for all that follows from it.
const phoneScreen = (testId, act) => {
  const queries = within(screen.getByTestId(testId));
  const view = () => queries;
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
    texts: () => view().queryAllByText(/./).map(textOf),
    controlNames: () =>
      view()
        .queryAllByRole(CONTROL)
        .map(node => node.props.accessibilityLabel ?? textOf(node)),
    // Taps twice at one spot, where the first tap has put the second control.
    doubleTap: async (first, second) => {
      const nativeEvent = {pageX: 100, pageY: 500};
      const timeStamp = nextTapTime();
      await act(() =>
        fireEvent.press(control(first), {nativeEvent, timeStamp}),
      );
      await act(() =>
        fireEvent.press(control(second), {
          nativeEvent,
          timeStamp: timeStamp + 150,
        }),
      );
    },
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

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import AdBanner from '../../src/native/AdBanner';
import AndroidPicker from '../../src/native/DateTimePicker.android';
import IosPicker from '../../src/native/DateTimePicker.ios';

const value = new Date(2027, 2, 5, 9, 30).getTime();
const chosen = new Date(2027, 2, 6, 14, 0).getTime();

it('draws no ad and leaves no gap', () => {
  render(<AdBanner hasConsent />);

  expect(screen.toJSON()).toBeNull();
});

it('gives the time chosen on iOS in milliseconds', () => {
  const onChange = jest.fn();
  render(<IosPicker label="Starts" value={value} onChange={onChange} />);

  screen
    .getByLabelText('Starts')
    .props.onChange({nativeEvent: {timestamp: chosen}});

  expect(onChange).toHaveBeenCalledWith(chosen);
});

describe.each([
  ['date', 'Fri 5 Mar 2027'],
  ['time', '09:30'],
])("Android's %s button", (mode, text) => {
  const button = () => screen.getByRole('button', {name: `Starts, ${mode}`});

  it('shows its part of the value', () => {
    render(<AndroidPicker label="Starts" value={value} />);

    expect(button()).toHaveTextContent(text);
  });

  it('gives what was chosen in its dialog in milliseconds', () => {
    const onChange = jest.fn();
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    render(<AndroidPicker label="Starts" value={value} onChange={onChange} />);

    fireEvent.press(button());
    const [dialog] = open.mock.lastCall;
    dialog.onValueChange({}, new Date(chosen));

    expect(dialog.mode).toBe(mode);
    expect(onChange).toHaveBeenCalledWith(chosen);
  });
});

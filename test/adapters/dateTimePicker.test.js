import * as NativePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createDateTimePicker} from '@adapters/createDateTimePicker';
import {ANDROID_14, IOS_18} from './support/platforms';

const VALUE = new Date(2027, 0, 31, 15, 4, 30);
const PICKED = new Date(2027, 1, 2, 9, 45, 0);

function renderPicker(library, platform, mode) {
  const DateTimePicker = createDateTimePicker(library, platform);
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode={mode}
      value={VALUE}
      accessibilityLabel="Due"
      onChange={onChange}
    />,
  );
  return onChange;
}

describe.each([
  ['time', '15:04', new Date(2027, 0, 31, 9, 45, 30)],
  ['date', 'Sun 31 Jan', new Date(2027, 1, 2, 15, 4, 30)],
])('%s mode', (mode, valueText, expectedDate) => {
  test('changes only its own fields from the Android dialog', () => {
    const open = jest.fn(({onValueChange}) => onValueChange({}, PICKED));
    const onChange = renderPicker(
      {DateTimePickerAndroid: {open}},
      ANDROID_14,
      mode,
    );
    fireEvent.press(screen.getByText(valueText));

    expect(open.mock.calls[0][0]).toMatchObject({mode, is24Hour: true});
    expect(onChange).toHaveBeenCalledWith(expectedDate);
  });

  test('changes only its own fields from the iOS control', () => {
    const onChange = renderPicker(NativePicker, IOS_18, mode);
    fireEvent(screen.getByLabelText('Due'), 'change', {
      nativeEvent: {timestamp: PICKED.getTime()},
    });

    expect(onChange).toHaveBeenCalledWith(expectedDate);
  });
});

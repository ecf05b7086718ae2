import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DialogDatePicker} from '../DialogDatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)}}));

const props = {value: '2027-01-09', onSelect: jest.fn(), onDismiss: jest.fn()};

function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
    jest.clearAllMocks();
    render(<DialogDatePicker {...props} />);
});

test('opens the dialog at local noon on the given date', () => {
    expect(getDialogOptions().value).toEqual(new Date(2027, 0, 9, 12));
});

test('does not reopen the dialog when its props change', () => {
    screen.rerender(<DialogDatePicker value="2027-01-10" onSelect={jest.fn()} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the local calendar date to the latest onSelect', () => {
    const onSelect = jest.fn();

    screen.rerender(<DialogDatePicker {...props} onSelect={onSelect} />);
    getDialogOptions().onValueChange({}, new Date(2026, 11, 31, 23, 30));

    expect(onSelect).toHaveBeenCalledWith('2026-12-31');
});

test.each(['onDismiss', 'onError'])("calls onDismiss for the dialog's %s", (callbackName) => {
    getDialogOptions()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

import {fireEvent, render, screen} from '@testing-library/react-native';
import {InlineDatePicker} from '../InlineDatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onSelect = jest.fn();

beforeEach(() => {
    render(<InlineDatePicker value="2027-01-09" colorScheme="dark" accentColor="#F5B942" onSelect={onSelect} onDismiss={jest.fn()} />);
});

test('shows local noon on the given date', () => {
    expect(screen.getByTestId('inline-date-picker')).toHaveProp('value', new Date(2027, 0, 9, 12));
});

test("uses the app's theme", () => {
    expect(screen.getByTestId('inline-date-picker').props).toMatchObject({themeVariant: 'dark', accentColor: '#F5B942'});
});

test('passes the local calendar date to onSelect', () => {
    fireEvent(screen.getByTestId('inline-date-picker'), 'valueChange', {}, new Date(2027, 0, 1, 0, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-01-01');
});

import './BrowserDatePicker.css';

/** @param {import('#core/ports.js').DatePickerProps} props */
export function BrowserDatePicker({value, colorScheme, accentColor, onSelect, onDismiss}) {
    // `min` keeps a partly typed year, such as 0020, from counting as a selection.
    function handleChange({target}) {
        if (target.validity.valid) {
            onSelect(target.value);
        }
    }

    function handleKeyDown({key}) {
        if (key === 'Escape') {
            onDismiss();
        }
    }

    return (
        <input
            aria-label="Choose a date"
            className="date-picker"
            data-testid="date-picker"
            defaultValue={value}
            max="9999-12-31"
            min="1000-01-01"
            onChange={handleChange}
            onKeyDown={handleKeyDown}
            required
            style={{borderColor: accentColor, colorScheme}}
            type="date"
        />
    );
}

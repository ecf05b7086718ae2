export function OptionGroup({name, options, value, onChange}) {
    return (
        <div className="options">
            {options.map((option) => (
                <label key={option.label}>
                    <input checked={option.value === value} name={name} onChange={() => onChange(option.value)} type="radio" />
                    {option.label}
                </label>
            ))}
        </div>
    );
}

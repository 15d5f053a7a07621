import { useId } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Value[] }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {[...new Set([...options, value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** Reports its number on blur or Enter, once it is within `min` and `max`. */
export function NumberField({
  label,
  value,
  onChange,
  ...range
}: FieldProps<number> & { min: number; max?: number }) {
  return (
    <label className="field">
      {label}
      <input
        {...range}
        key={value}
        type="number"
        step="any"
        required
        defaultValue={value}
        onBlur={({ target }) =>
          target.reportValidity() && onChange(target.valueAsNumber)
        }
        onKeyDown={event => event.key === 'Enter' && event.currentTarget.blur()}
      />
    </label>
  );
}

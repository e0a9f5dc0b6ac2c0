import { useState, type ReactElement, type ReactNode } from 'react';

import type { Device } from '../device';

export interface DeviceProps {
  device: Device;
}

interface CardProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Card({ title, hint, children }: CardProps): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {hint && <p>{hint}</p>}
      {children}
    </section>
  );
}

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  return (
    <label className="row">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface InputFormProps {
  label: string;
  type: 'email' | 'number' | 'text';
  defaultValue: string;
  submitLabel: string;
  isPrimary?: boolean;
  onSubmit: (value: string) => void;
}

export function InputForm({
  label,
  type,
  defaultValue,
  submitLabel,
  isPrimary,
  onSubmit,
}: InputFormProps): ReactElement {
  const [value, setValue] = useState(defaultValue);
  return (
    <form
      className="row"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(value);
      }}
    >
      <input
        required
        aria-label={label}
        type={type}
        min={0}
        value={value}
        onChange={event => setValue(event.target.value)}
      />
      <button className={isPrimary ? 'primary' : undefined}>{submitLabel}</button>
    </form>
  );
}

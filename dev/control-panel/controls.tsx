import type { RuntimeLoader } from '@tarnway/frontend/features/runtime-loader';
import { useState, type ReactNode } from 'react';
import type { StandIns } from '../stand-ins/stand-ins';

export interface SectionProps {
  standIns: StandIns;
  loadRuntime: RuntimeLoader;
}

interface ControlProps<Value> {
  /** Unique in the panel: browser tests find the control by it. */
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: ControlProps<Value> & { optionLabels: Record<Value, string> }) {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxControl({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

/** With `range` it is a slider. */
export function NumberControl({
  label,
  value,
  range,
  onChange,
}: ControlProps<number> & { range?: { min: number; max: number } }) {
  return (
    <label>
      {range ? `${label}: ${value}` : label}
      <input
        aria-label={label}
        type={range ? 'range' : 'number'}
        value={value}
        onChange={(event) => onChange(Number(event.target.value))}
        {...range}
      />
    </label>
  );
}

/** Disabled until `onClick` settles. */
export function ButtonControl({ label, onClick }: { label: string; onClick(): unknown }) {
  const [isRunning, setIsRunning] = useState(false);

  async function handleClick() {
    setIsRunning(true);
    try {
      await onClick();
    } finally {
      setIsRunning(false);
    }
  }

  return (
    <button disabled={isRunning} onClick={() => void handleClick()}>
      {label}
    </button>
  );
}

export function FileControl({ label, onSelect }: { label: string; onSelect(file: File): unknown }) {
  return (
    <label>
      {label}
      <input
        type="file"
        aria-label={label}
        onChange={({ target }) => {
          if (target.files?.[0]) onSelect(target.files[0]);
          // Lets the same file be selected again.
          target.value = '';
        }}
      />
    </label>
  );
}

export function LogOutput({ label, entries }: { label: string; entries: readonly string[] }) {
  return (
    <ol aria-label={label}>
      {entries.map((entry, entryIndex) => (
        <li key={entryIndex}>{entry}</li>
      ))}
    </ol>
  );
}

import { type PropsWithChildren, type ReactElement, useId } from 'react';
import type { SimulatorSettings } from '../simulator/settings';
import { useSetting, useSimulator } from '../simulator/simulatorHooks';

interface ControlledValue<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

type ControlProps<Value> = ControlledValue<Value> & { label: string };

/** Returns the props that connect a control to a simulator setting. */
export function useSettingControl<Name extends keyof SimulatorSettings>(
  name: Name,
): ControlledValue<SimulatorSettings[Name]> {
  const { settings } = useSimulator();
  return { value: useSetting(name), onChange: value => settings.updateState({ [name]: value }) };
}

export function Card({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section className="card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Switch({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & {
  options: readonly (readonly [value: NoInfer<Value>, label: string])[];
}): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex]?.[0] ?? value)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

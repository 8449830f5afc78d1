import type { ReactNode } from 'react';
import type { PhoneControls } from '../preview/src/phone-controls';

export interface PanelProps {
  phone: PhoneControls;
}

/** `path` is an export of `@mdi/js`. */
export function Icon({ path }: { path: string }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

export function Panel(props: { title: string; icon: string; children: ReactNode }): ReactNode {
  return (
    <div className="panel" role="group" aria-label={props.title}>
      <h3>
        <Icon path={props.icon} />
        {props.title}
      </h3>
      {props.children}
    </div>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <button className="switch" role="switch" aria-checked={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

import { useSyncExternalStore } from 'react';

import type { PhoneSwitch } from '../services/phoneSwitches';

interface SwitchControlProps {
  label: string;
  phoneSwitch: PhoneSwitch;
}

export function SwitchControl({ label, phoneSwitch }: SwitchControlProps) {
  const isOn = useSyncExternalStore(phoneSwitch.subscribe, phoneSwitch.getValue);
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => phoneSwitch.setValue(event.target.checked)}
      />
      {label}
    </label>
  );
}

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: IconName;
}

export function ToggleRow({ label, isOn, onChange, icon }: ToggleRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={label}
      leading={icon && <Icon name={icon} />}
      trailing={<Toggle isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

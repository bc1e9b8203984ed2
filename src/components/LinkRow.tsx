import { Chevron } from './Chevron';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface LinkRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function LinkRow({ icon, label, onPress }: LinkRowProps) {
  return <ListRow title={label} leading={<Icon name={icon} />} trailing={<Chevron />} onPress={onPress} />;
}

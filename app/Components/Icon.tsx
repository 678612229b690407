import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '@Constants/Theme';
import { useColors } from '@Hooks/useTheme';
import type { IconName } from '@Types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control carries the accessible label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): React.ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/useColors';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function AppIcon({ name, size = 24, color = 'text' }: AppIconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

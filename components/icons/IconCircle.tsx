import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/useColors';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const colors = useColors();
  return (
    <Avatar.Icon icon={icon} size={size} color={colors[tone]} style={{ backgroundColor: colors[`${tone}Container`] }} />
  );
}

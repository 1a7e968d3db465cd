import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';
import { TEXT_SIZES } from '@/constants/typography';
import type { User } from '@/domain/user';
import { useColors } from '@/hooks/useColors';

export function UserAvatar({ user }: { user: User }): ReactElement {
  const colors = useColors();
  const tone = user.role === 'admin' ? 'primary' : 'neutral';
  const [initial = ''] = user.username.toUpperCase();
  return (
    <Avatar.Text
      aria-hidden
      label={initial}
      size={40}
      color={colors[tone]}
      maxFontSizeMultiplier={1}
      labelStyle={TEXT_SIZES.body}
      style={{ backgroundColor: colors[`${tone}Container`] }}
    />
  );
}

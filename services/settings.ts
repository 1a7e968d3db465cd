import type { ThemePreference } from '@/domain/account';
import type { User } from '@/domain/user';
import type { Dependencies } from './dependencies';

/** Either role may change the theme. */
export async function setTheme({ repo }: Dependencies, _currentUser: User, theme: ThemePreference): Promise<void> {
  await repo.settings.setValue('theme', theme);
}

import { type ReactElement, useState } from 'react';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { Option } from '@/constants/options';
import type { ThemePreference } from '@/domain/account';
import { useAction } from '@/hooks/useAction';
import { selectTheme } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { settingsApi } from '@/store/settingsApi';
import { ListRow } from './ListRow';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
  { value: 'system', label: 'System', icon: 'cellphone' },
];

export function ThemeRow(): ReactElement {
  const theme = useAppSelector(selectTheme);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [setTheme] = settingsApi.useSetThemeMutation();
  const themeChange = useAction((value: ThemePreference) => setTheme(value).unwrap());
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Theme"
        value={THEME_OPTIONS.find(({ value }) => value === theme)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={themeChange.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

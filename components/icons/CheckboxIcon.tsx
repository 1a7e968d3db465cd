import type { ReactElement } from 'react';
import { AppIcon } from './AppIcon';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <AppIcon name="checkbox-marked" color="primary" />
  ) : (
    <AppIcon name="checkbox-blank-outline" color="textMuted" />
  );
}

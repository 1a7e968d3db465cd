import type { ReactElement } from 'react';
import { AppIcon } from '@/components/icons/AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow(rowProps: ListRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      trailing={rowProps.isChecked && <AppIcon name="check-circle" size={22} color="primary" />}
    />
  );
}

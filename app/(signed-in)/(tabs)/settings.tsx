import type { ReactElement } from 'react';
import { SignOutButton } from '@/components/buttons/SignOutButton';
import { Card } from '@/components/cards/Card';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListRow } from '@/components/lists/ListRow';
import { ROLE_LABELS } from '@/domain/user';
import { selectCurrentUser } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

export default function SettingsScreen(): ReactElement {
  const currentUser = useAppSelector(selectCurrentUser);
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <Card>
        <ListRow title={currentUser.username} subtitle={ROLE_LABELS[currentUser.role]} trailing={<SignOutButton />} />
      </Card>
    </Screen>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { SignOutButton } from '@/components/buttons/SignOutButton';
import { Card } from '@/components/cards/Card';
import { UserAvatar } from '@/components/icons/UserAvatar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LinkRow } from '@/components/lists/LinkRow';
import { ListRow } from '@/components/lists/ListRow';
import { ThemeRow } from '@/components/lists/ThemeRow';
import { AppText } from '@/components/text/AppText';
import { useDependencies } from '@/context/DependenciesContext';
import { formatLastBackup } from '@/domain/backup/reminder';
import { ROLE_LABELS } from '@/domain/user';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  selectCurrentSite,
  selectCurrentUser,
  selectIsAdmin,
  selectLastBackupAt,
  selectSites,
} from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { usersApi } from '@/store/usersApi';

export default function SettingsScreen(): ReactElement {
  const { appVersion } = useDependencies();
  const currentUser = useAppSelector(selectCurrentUser);
  const isAdmin = useAppSelector(selectIsAdmin);
  const site = useAppSelector(selectCurrentSite);
  const sites = useAppSelector(selectSites);
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const now = useCurrentMinute();
  const users = useScreenQuery(usersApi.useListUsersQuery, isAdmin ? undefined : skipToken).data;

  return (
    <Screen isTab header={<ScreenHeader title="Settings" hasBackButton={false} />}>
      <Card>
        <ListRow
          title={currentUser.username}
          subtitle={ROLE_LABELS[currentUser.role]}
          leading={<UserAvatar user={currentUser} />}
          trailing={<SignOutButton />}
        />
      </Card>
      <Card>
        {isAdmin && <LinkRow href="/tariffs" icon="tag-outline" title="Tariffs" value={site.name} />}
        {isAdmin && (
          <LinkRow href="/sites" icon="map-marker-multiple-outline" title="Sites" value={String(sites.length)} />
        )}
        {isAdmin && (
          <LinkRow href="/users" icon="account-multiple-outline" title="Users" value={users && String(users.length)} />
        )}
        <LinkRow href="/reports" icon="file-chart-outline" title="Reports" />
      </Card>
      <Card>
        <ThemeRow />
        <LinkRow href="/password" icon="key-outline" title="Change password" />
      </Card>
      <Card>
        {isAdmin && (
          <LinkRow
            href="/backup"
            icon="backup-restore"
            title="Backup and restore"
            subtitle={formatLastBackup(lastBackupAt, now)}
          />
        )}
        <LinkRow
          href="/transfer"
          icon="swap-vertical"
          title={isAdmin ? 'Import and export' : 'Export parked vehicles'}
        />
        {isAdmin && <LinkRow isDestructive href="/reset" icon="delete-outline" title="Reset data" />}
      </Card>
      <AppText size="caption" color="textMuted" align="center">
        {`Palang ${appVersion} · All data stays on this phone`}
      </AppText>
    </Screen>
  );
}

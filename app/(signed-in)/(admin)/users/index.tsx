import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { UserAvatar } from '@/components/icons/UserAvatar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LinkRow } from '@/components/lists/LinkRow';
import { SectionLabel } from '@/components/text/SectionLabel';
import type { Site } from '@/domain/site';
import { isActiveAdmin, type User } from '@/domain/user';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectSites } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { usersApi } from '@/store/usersApi';

function formatUserSites(user: User, sites: Site[]): string {
  if (user.role === 'admin') return 'All sites';
  const siteNames = sites.filter(({ id }) => user.siteIds.includes(id)).map(({ name }) => name);
  return siteNames.join(', ') || 'No site';
}

function UserList({ users }: { users: User[] }): ReactElement {
  const sites = useAppSelector(selectSites);
  return (
    <Card>
      {users.map((user) => (
        <LinkRow
          key={user.id}
          href={`/users/${user.id}`}
          title={user.username}
          subtitle={formatUserSites(user, sites)}
          leading={<UserAvatar user={user} />}
          trailing={user.role === 'admin' && <Badge tone="primary" label="Admin" />}
        />
      ))}
    </Card>
  );
}

export default function UsersScreen(): ReactElement {
  const router = useRouter();
  const query = useScreenQuery(usersApi.useListUsersQuery, undefined);

  return (
    <Screen
      header={<ScreenHeader title="Users" />}
      footer={<PillButton icon="plus" label="Add user" onPress={() => router.navigate('/users/new')} />}
    >
      <QueryContent query={query} skeletonHeights={[180]}>
        {(users) => (
          <>
            <UserList users={users.filter((user) => user.active)} />
            {users.filter(isActiveAdmin).length === 1 && (
              <Notice
                tone="neutral"
                icon="shield-account-outline"
                title="Add a second admin"
                message="Only another admin can reset your password if you forget it."
              />
            )}
            {users.some((user) => !user.active) && (
              <>
                <SectionLabel>Deactivated</SectionLabel>
                <UserList users={users.filter((user) => !user.active)} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { CheckboxIcon } from '@/components/icons/CheckboxIcon';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { ListRow } from '@/components/lists/ListRow';
import { FieldError } from '@/components/text/FieldError';
import { HelpText } from '@/components/text/HelpText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { SITE_ICONS } from '@/constants/icons';
import { ROLE_LABELS, ROLES } from '@/domain/user';
import type { UserFormValues } from '@/domain/userForms';
import type { Form } from '@/hooks/useForm';
import { selectSites } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

/** A user's role and, for an attendant, their sites. */
export function RoleFields({ form }: { form: Form<UserFormValues> }): ReactElement {
  const sites = useAppSelector(selectSites);
  const { role, siteIds } = form.values;

  function toggleSite(siteId: string): void {
    form.setValue('siteIds', siteIds.includes(siteId) ? siteIds.filter((id) => id !== siteId) : [...siteIds, siteId]);
  }

  return (
    <>
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={(value) => form.setValue('role', value)}
      />
      {role === 'admin' ? (
        <HelpText>Admins work at every site, and manage tariffs, users and backups.</HelpText>
      ) : (
        <>
          <SectionLabel>Works at</SectionLabel>
          <Card>
            {sites.map((site) => (
              <ListRow
                key={site.id}
                role="checkbox"
                icon={SITE_ICONS[site.siteType]}
                title={site.name}
                subtitle={site.isArchived ? 'Archived' : undefined}
                isChecked={siteIds.includes(site.id)}
                trailing={<CheckboxIcon isChecked={siteIds.includes(site.id)} />}
                onPress={() => toggleSite(site.id)}
              />
            ))}
          </Card>
          <FieldError error={form.getError('siteIds')} />
        </>
      )}
    </>
  );
}

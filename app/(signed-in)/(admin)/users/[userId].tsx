import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/cards/Card';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { RoleFields } from '@/components/forms/RoleFields';
import { TextField } from '@/components/inputs/TextField';
import { ConfirmRow } from '@/components/lists/ConfirmRow';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { ResetPasswordSheet } from '@/components/sheets/ResetPasswordSheet';
import { HelpText } from '@/components/text/HelpText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { getErrorCodeText } from '@/constants/errorMessages';
import { userFormSchema, type UserFormValues } from '@/domain/userForms';
import { useEditForm } from '@/hooks/useEditForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { UserUsage } from '@/services/users';
import { usersApi } from '@/store/usersApi';

const TITLE = 'Edit user';

function EditUserForm({ user, hasSessions, isLastActiveAdmin }: UserUsage): ReactElement {
  const [updateUser] = usersApi.useUpdateUserMutation();
  const [deleteUser] = usersApi.useDeleteUserMutation();
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const form = useEditForm<UserFormValues>({
    schema: userFormSchema,
    initialValues: user,
    save: (values) => updateUser({ ...values, userId: user.id }),
    savedTitle: 'User saved',
  });
  const { active } = form.values;
  const canDelete = !hasSessions && !isLastActiveAdmin;

  async function confirmDeletion(): Promise<void> {
    await deleteUser({ userId: user.id }).unwrap();
    form.finishEditing('User deleted');
  }

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save user">
      <Card>
        <TextField label="Username" {...form.getFieldProps('username')} onSubmit={form.submit} />
      </Card>
      {!isLastActiveAdmin && <RoleFields form={form} />}
      <SectionLabel>Account</SectionLabel>
      <Card>
        <SwitchRow
          title="Active"
          subtitle={active ? 'Can sign in' : 'Cannot sign in'}
          isChecked={active}
          isDisabled={isLastActiveAdmin}
          onPress={() => form.setValue('active', !active)}
        />
        <ListRow icon="key-outline" title="Reset password" onPress={() => setIsPasswordSheetOpen(true)} />
        {canDelete && (
          <ConfirmRow
            icon="delete-outline"
            confirmLabel="Delete user"
            title={`Delete ${user.username}?`}
            message="This cannot be undone."
            onConfirm={confirmDeletion}
          />
        )}
      </Card>
      {!canDelete && (
        <HelpText>{getErrorCodeText(isLastActiveAdmin ? 'lastActiveAdmin' : 'userHasSessions').message}</HelpText>
      )}
      {isPasswordSheetOpen && <ResetPasswordSheet user={user} onClose={() => setIsPasswordSheetOpen(false)} />}
    </FormScreen>
  );
}

export default function EditUserScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useScreenQuery(usersApi.useGetUserUsageQuery, { userId });
  return (
    <FormLoader title={TITLE} query={query}>
      {(usage) => <EditUserForm {...usage} />}
    </FormLoader>
  );
}

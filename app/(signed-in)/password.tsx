import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { FormScreen } from '@/components/forms/FormScreen';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import { TextField } from '@/components/inputs/TextField';
import { passwordChangeSchema } from '@/domain/userForms';
import { useEditForm } from '@/hooks/useEditForm';
import { usersApi } from '@/store/usersApi';

export default function ChangePasswordScreen(): ReactElement {
  const [changePassword] = usersApi.useChangePasswordMutation();
  const form = useEditForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', password: '', passwordConfirmation: '' },
    save: changePassword,
    savedTitle: 'Password changed',
  });

  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <Card>
        <TextField isPassword label="Current password" {...form.getFieldProps('currentPassword')} />
      </Card>
      <Card>
        <NewPasswordFields form={form} label="New password" />
      </Card>
    </FormScreen>
  );
}

import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { FormScreen } from '@/components/forms/FormScreen';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import { RoleFields } from '@/components/forms/RoleFields';
import { TextField } from '@/components/inputs/TextField';
import { newUserFormSchema, type NewUserFormValues } from '@/domain/userForms';
import { useEditForm } from '@/hooks/useEditForm';
import { selectCurrentSite } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { usersApi } from '@/store/usersApi';

export default function NewUserScreen(): ReactElement {
  const site = useAppSelector(selectCurrentSite);
  const [createUser] = usersApi.useCreateUserMutation();
  const form = useEditForm<NewUserFormValues>({
    schema: newUserFormSchema,
    initialValues: {
      username: '',
      role: 'attendant',
      active: true,
      siteIds: [site.id],
      password: '',
      passwordConfirmation: '',
    },
    save: createUser,
    savedTitle: 'User added',
  });

  return (
    <FormScreen form={form} title="New user" submitLabel="Save user">
      <Card>
        <TextField label="Username" {...form.getFieldProps('username')} />
      </Card>
      <RoleFields form={form} />
      <Card>
        <NewPasswordFields form={form} />
      </Card>
    </FormScreen>
  );
}

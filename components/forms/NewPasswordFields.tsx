import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { TextField } from '@/components/inputs/TextField';
import type { NewPasswordValues } from '@/domain/userForms';
import type { Form } from '@/hooks/useForm';

export function NewPasswordFields({
  form,
  label = 'Password',
}: {
  form: Pick<Form<NewPasswordValues>, 'getFieldProps' | 'submit'>;
  label?: string;
}): ReactElement {
  return (
    <>
      <TextField isPassword label={label} placeholder="At least 8 characters" {...form.getFieldProps('password')} />
      <Divider bold horizontalInset />
      <TextField
        isPassword
        label="Repeat password"
        {...form.getFieldProps('passwordConfirmation')}
        onSubmit={form.submit}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import type { User } from '@/domain/user';
import { newPasswordSchema } from '@/domain/userForms';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/toastSlice';
import { usersApi } from '@/store/usersApi';
import { Sheet } from './Sheet';

interface ResetPasswordSheetProps {
  user: User;
  onClose(): void;
}

function ResetPasswordForm({ user, onClose }: ResetPasswordSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [resetPassword] = usersApi.useResetPasswordMutation();
  const form = useForm(newPasswordSchema, { password: '', passwordConfirmation: '' }, async (values) => {
    await resetPassword({ ...values, userId: user.id }).unwrap();
    onClose();
    dispatch(showToast({ tone: 'success', title: 'Password reset' }));
  });

  return (
    <>
      <Card>
        <NewPasswordFields form={form} label="New password" />
      </Card>
      <ErrorNotice error={form.submitError} />
      <PillButton label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function ResetPasswordSheet(props: ResetPasswordSheetProps): ReactElement {
  return (
    <Sheet title={`New password for ${props.user.username}`} onClose={props.onClose}>
      <ResetPasswordForm {...props} />
    </Sheet>
  );
}

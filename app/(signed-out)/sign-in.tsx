import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { Logo } from '@/components/icons/Logo';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/text/AppText';
import { signInSchema } from '@/domain/account';
import { formatCount } from '@/domain/format';
import { useForm } from '@/hooks/useForm';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSignInLock } from '@/hooks/useSignInLock';
import { accountThunks } from '@/store/accountThunks';
import { useAppDispatch } from '@/store/hooks';

export default function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const { remainingSeconds, refreshLock } = useSignInLock();
  const isLocked = remainingSeconds > 0;
  const form = useForm(signInSchema, { username: '', password: '' }, async (values) => {
    try {
      await dispatch(accountThunks.signIn(values));
    } catch (error) {
      await refreshLock();
      throw error;
    }
  });

  return (
    <Screen>
      <View style={[styles.introduction, { paddingTop: isCompact ? 24 : 84 }]}>
        <Logo size={isCompact ? 64 : 88} />
        <AppText role="heading" size="title" font="bold" style={styles.title}>
          Palang
        </AppText>
        <AppText color="textMuted">Sign in to start your shift</AppText>
      </View>
      <Card>
        <TextField autoFocus label="Username" {...form.getFieldProps('username')} />
        <TextField isPassword label="Password" {...form.getFieldProps('password')} onSubmit={form.submit} />
      </Card>
      {isLocked ? (
        <Notice
          tone="error"
          icon="lock-clock"
          title="Too many attempts"
          message={`Try again in ${formatCount(remainingSeconds, 'second')}.`}
        />
      ) : (
        <ErrorNotice error={form.submitError} />
      )}
      <PillButton label="Sign in" isDisabled={isLocked} isLoading={form.isSubmitting} onPress={form.submit} />
      <AppText size="label" color="textMuted" align="center">
        Forgot your password? An admin can reset it.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingBottom: 20 },
  title: { marginTop: 16 },
});

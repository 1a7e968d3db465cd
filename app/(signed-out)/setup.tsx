import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { ProgressNotice } from '@/components/feedback/ProgressNotice';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import { Logo } from '@/components/icons/Logo';
import { SiteTypePicker } from '@/components/inputs/SiteTypePicker';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { RestoreSheet } from '@/components/sheets/RestoreSheet';
import { AppText } from '@/components/text/AppText';
import { FieldError } from '@/components/text/FieldError';
import { HelpText } from '@/components/text/HelpText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { SPACING } from '@/constants/layout';
import { type SetupInput, setupSchema } from '@/domain/account';
import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import { formatEntryPrice } from '@/domain/feeLabels';
import { useForm } from '@/hooks/useForm';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useRestorePreview } from '@/hooks/useRestorePreview';
import { selectCurrency } from '@/store/accountSlice';
import { accountThunks } from '@/store/accountThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const INITIAL_VALUES: SetupInput = {
  siteName: '',
  siteType: 'general',
  username: '',
  password: '',
  passwordConfirmation: '',
};

export default function SetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const isCompact = useIsCompact();
  const form = useForm(setupSchema, INITIAL_VALUES, (values) => dispatch(accountThunks.completeSetup(values)));
  const restore = useRestorePreview();
  const { motorcycle, car } = DEFAULT_TARIFFS[form.values.siteType];

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={form.submitError ?? restore.error} />
          <ProgressNotice label="Checking the backup" fraction={restore.fraction} />
          <FieldError align="center" error={form.hasRejectedFields ? 'Check the marked fields.' : undefined} />
          <PillButton label="Get started" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <View style={[styles.introduction, isCompact && styles.compactIntroduction]}>
        <Logo size={isCompact ? 48 : 64} />
        <AppText role="heading" size="title" font="bold" style={styles.title}>
          Welcome to Palang
        </AppText>
        <AppText color="textMuted">Tickets and fees, no internet needed.</AppText>
      </View>
      <Card>
        <TextField label="Site name" autoCapitalize="words" {...form.getFieldProps('siteName')} />
      </Card>
      <SiteTypePicker value={form.values.siteType} onChange={(siteType) => form.setValue('siteType', siteType)} />
      <HelpText>{`Motorcycles ${formatEntryPrice(motorcycle, currency)}, cars ${formatEntryPrice(car, currency)}. You can change this later.`}</HelpText>
      <SectionLabel>Admin account</SectionLabel>
      <Card>
        <TextField label="Username" {...form.getFieldProps('username')} />
        <NewPasswordFields form={form} />
      </Card>
      <PillButton
        variant="text"
        label="Restore a backup"
        isLoading={restore.pickBackup.isPending}
        onPress={restore.pickBackup.run}
        style={styles.restoreButton}
      />
      {restore.preview && <RestoreSheet preview={restore.preview} onClose={restore.closePreview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, paddingTop: 24, paddingBottom: 6 },
  compactIntroduction: { paddingTop: SPACING.small, paddingBottom: 0 },
  title: { marginTop: 14 },
  restoreButton: { marginTop: 'auto' },
});

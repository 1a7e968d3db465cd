import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterPill } from '@/components/buttons/FilterPill';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { ProgressNotice } from '@/components/feedback/ProgressNotice';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import { Logo } from '@/components/icons/Logo';
import { TextField } from '@/components/inputs/TextField';
import { PillRow } from '@/components/layout/PillRow';
import { Screen } from '@/components/layout/Screen';
import { RestoreSheet } from '@/components/sheets/RestoreSheet';
import { AppText } from '@/components/text/AppText';
import { HelpText } from '@/components/text/HelpText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { type SetupInput, setupSchema } from '@/domain/account';
import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import { formatEntryPrice } from '@/domain/feeLabels';
import { SITE_TYPE_LABELS, SITE_TYPES } from '@/domain/site';
import { useForm } from '@/hooks/useForm';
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
  const form = useForm(setupSchema, INITIAL_VALUES, (values) => dispatch(accountThunks.completeSetup(values)));
  const restore = useRestorePreview();
  const { motorcycle, car } = DEFAULT_TARIFFS[form.values.siteType];

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={form.submitError ?? restore.error} />
          <ProgressNotice label="Checking the backup" fraction={restore.fraction} />
          <PillButton label="Get started" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <View style={styles.introduction}>
        <Logo size={64} />
        <AppText role="heading" size="title" font="bold" style={styles.title}>
          Welcome to Palang
        </AppText>
        <AppText color="textMuted">Tickets and fees, with no internet needed.</AppText>
      </View>
      <Card>
        <TextField label="Site name" autoCapitalize="words" {...form.getFieldProps('siteName')} />
      </Card>
      <PillRow>
        {SITE_TYPES.map((siteType) => (
          <FilterPill
            key={siteType}
            label={SITE_TYPE_LABELS[siteType]}
            isSelected={form.values.siteType === siteType}
            onPress={() => form.setValue('siteType', siteType)}
          />
        ))}
      </PillRow>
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
      />
      {restore.preview && <RestoreSheet preview={restore.preview} onClose={restore.closePreview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, paddingTop: 24, paddingBottom: 6 },
  title: { marginTop: 14 },
});

import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { LastEntry } from '@/components/entry/LastEntry';
import { PlateFeedback } from '@/components/entry/PlateFeedback';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { PlateField } from '@/components/inputs/PlateField';
import { VehicleTypePicker } from '@/components/inputs/VehicleTypePicker';
import { KeepAwake } from '@/components/layout/KeepAwake';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SectionLabel } from '@/components/text/SectionLabel';
import type { ColorName } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppSelector } from '@/store/hooks';

function getBorderColor({ plateError, duplicate }: EntryForm): ColorName {
  if (plateError) return 'error';
  return duplicate ? 'warning' : 'text';
}

export default function EntryScreen(): ReactElement {
  const router = useRouter();
  const site = useAppSelector(selectCurrentSite);
  const now = useCurrentMinute();
  const isCompact = useIsCompact();
  const form = useEntryForm();
  const overview = useScreenQuery(gateApi.useGetGateOverviewQuery, { siteId: site.id });
  const plateInputRef = useRef<TextInput>(null);

  useFocusEffect(
    useCallback(() => {
      // Wait one frame: a native view cannot take focus until its screen is attached.
      const frame = requestAnimationFrame(() => plateInputRef.current?.focus());
      return () => {
        cancelAnimationFrame(frame);
        Keyboard.dismiss();
      };
    }, []),
  );

  return (
    <Screen
      isTab
      header={<TabHeader title="Entry" />}
      footer={
        <Row gap={SPACING.small}>
          <PillButton
            label="Save"
            isDisabled={!form.canSave}
            isLoading={form.save.isPending}
            onPress={form.save.run}
            style={layoutStyles.fill}
          />
          <RoundButton
            icon="qrcode-scan"
            label="Go to Exit"
            size={SIZES.mainButton}
            onPress={() => router.navigate('/exit')}
          />
        </Row>
      }
    >
      <KeepAwake />
      {!isCompact && <SectionLabel>Plate number</SectionLabel>}
      <PlateField
        ref={plateInputRef}
        value={form.plateText}
        borderColor={getBorderColor(form)}
        onChangeText={form.changePlateText}
        onSubmit={form.save.run}
      />
      <PlateFeedback form={form} now={now} />
      <VehicleTypePicker value={form.vehicleType} overview={overview.data} onChange={form.setVehicleType} />
      {overview.data?.lastEntry && <LastEntry session={overview.data.lastEntry} now={now} />}
      <ErrorNotice error={overview.error} onRetry={overview.refetch} />
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/text/AppText';
import { PlateText } from '@/components/text/PlateText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { getErrorCodeText } from '@/constants/errorMessages';
import { SPACING } from '@/constants/layout';
import type { ActiveCsv, SkippedRow, SkipReason } from '@/domain/activeCsv';
import { formatCount } from '@/domain/format';
import { getPlateError } from '@/domain/plate';
import { CardListItem } from './CardListItem';
import { ScreenList } from './ScreenList';

const MAX_SHOWN_PLATE_LENGTH = 30;
const REASON_TEXTS: Record<Exclude<SkipReason, 'invalidPlate'>, string> = {
  invalidVehicleType: 'The type is not motorcycle or car',
  invalidTicketCode: 'Ticket codes have 8 letters and digits',
  missingTime: 'Entry time is missing',
  invalidTime: 'Entry time needs a real date and time, like 2027-01-08 07:30',
  futureTime: 'Entry time is in the future',
  repeatedPlate: 'An earlier row has this plate',
  repeatedTicketCode: 'An earlier row has this ticket code',
  parkedPlate: 'This plate is already parked',
  usedTicketCode: 'This ticket code is already on this phone',
};

function SkippedRowItem({ rowNumber, plate, reason }: SkippedRow): ReactElement {
  return (
    <Row accessible style={styles.row}>
      <View style={layoutStyles.fill}>
        <PlateText plate={plate.slice(0, MAX_SHOWN_PLATE_LENGTH) || 'No plate'} numberOfLines={1} />
        <AppText size="label" color="textMuted">
          {reason === 'invalidPlate' ? getPlateError(plate) : REASON_TEXTS[reason]}
        </AppText>
      </View>
      <Badge tone="neutral" label={`Row ${rowNumber}`} />
    </Row>
  );
}

interface ImportSummaryProps {
  siteName: string;
  fileName: string;
  result: ActiveCsv;
  onPickFile(): void;
}

export function ImportSummary({
  siteName,
  fileName,
  result: { rows, skippedRows },
  onPickFile,
}: ImportSummaryProps): ReactElement {
  const router = useRouter();
  const hasAddedRows = rows.length > 0;
  return (
    <Screen
      hasList
      header={<ScreenHeader title="Import" subtitle={siteName} />}
      footer={
        hasAddedRows ? (
          <PillButton label="See parked vehicles" onPress={() => router.navigate('/parked')} />
        ) : (
          <PillButton label="Choose another file" onPress={onPickFile} />
        )
      }
    >
      {hasAddedRows ? (
        <Notice tone="success" title={`${formatCount(rows.length, 'vehicle')} added`} message={`From ${fileName}`} />
      ) : (
        <Notice tone="error" {...getErrorCodeText('noValidRows')} />
      )}
      {skippedRows.length > 0 && <SectionLabel>{`${formatCount(skippedRows.length, 'row')} skipped`}</SectionLabel>}
      <ScreenList
        data={skippedRows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === skippedRows.length - 1}>
            <SkippedRowItem {...item} />
          </CardListItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.page, paddingVertical: 10 },
});

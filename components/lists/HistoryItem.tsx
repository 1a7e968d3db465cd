import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { formatDayTitle } from '@/domain/dateRange';
import {
  formatAmount,
  formatCount,
  formatSessionDuration,
  formatShortDateTime,
  formatTime,
  joinPhrases,
} from '@/domain/format';
import type { HistoryRow } from '@/domain/history';
import type { FinishedSession } from '@/domain/session';
import { selectCurrency, selectSites } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { CardListItem } from './CardListItem';
import { FinishedSessionRow } from './FinishedSessionRow';

interface HistoryItemProps extends HistoryRow {
  now: Date;
  searchText: string;
  showsSiteName: boolean;
}

function formatStay({ status, entryAt, exitAt, voidReason }: FinishedSession): string {
  if (status === 'voided') return joinPhrases(formatTime(exitAt), voidReason);
  const duration = formatSessionDuration({ entryAt, exitAt });
  return joinPhrases(`${formatShortDateTime(entryAt, new Date(exitAt))} – ${formatTime(exitAt)}`, duration);
}

export function HistoryItem({
  session,
  header,
  isLastOfDay,
  now,
  searchText,
  showsSiteName,
}: HistoryItemProps): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const site = useAppSelector(selectSites).find(({ id }) => id === session.siteId);
  return (
    <View style={isLastOfDay && styles.lastItem}>
      {header && (
        <Row accessible role="heading" gap={0} style={[layoutStyles.spread, styles.header]}>
          <AppText size="label" font="medium" color="textMuted">
            {formatDayTitle(header.date, now)}
          </AppText>
          <AppText size="label" font="medium" color="textMuted">
            {`${formatCount(header.exitCount, 'exit')} · ${formatAmount(header.income, currency)}`}
          </AppText>
        </Row>
      )}
      <CardListItem isFirst={header !== undefined} isLast={isLastOfDay}>
        <FinishedSessionRow
          session={session}
          subtitle={formatStay(session) + (showsSiteName ? `\n${site?.name}` : '')}
          searchText={searchText}
        />
      </CardListItem>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: SPACING.small },
  lastItem: { paddingBottom: SPACING.gap },
});

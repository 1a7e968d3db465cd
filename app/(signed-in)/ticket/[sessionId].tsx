import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { ActionButtonRow } from '@/components/buttons/ActionButtonRow';
import { PillButton } from '@/components/buttons/PillButton';
import { TicketCard } from '@/components/cards/TicketCard';
import { Badge } from '@/components/feedback/Badge';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ANIMATION_MS } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';
import { useColors } from '@/hooks/useColors';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { gateApi } from '@/store/gateApi';

export default function TicketScreen(): ReactElement {
  const { sessionId, isNew } = useLocalSearchParams<{ sessionId: string; isNew?: 'true' }>();
  const { viewCapture } = useDependencies();
  const goBack = useGoBack();
  const colors = useColors();
  const isCompact = useIsCompact();
  const ticketRef = useRef<View>(null);
  const query = useScreenQuery(gateApi.useGetSessionDetailQuery, { sessionId });
  const [shareImage] = gateApi.useShareTicketImageMutation();
  const [sharePdf] = gateApi.useShareSessionPdfMutation();
  const [printPdf] = gateApi.usePrintSessionPdfMutation();

  function shareTicketImage(): Promise<void> {
    return shareImage({ sessionId, capturePng: () => viewCapture.capturePng(ticketRef) }).unwrap();
  }

  const actionRow = query.data && (
    <ActionButtonRow
      actions={[
        { label: 'Image', icon: 'image-outline', perform: shareTicketImage },
        {
          label: 'PDF',
          icon: 'file-document-outline',
          perform: () => sharePdf({ sessionId, kind: 'ticket' }).unwrap(),
        },
        {
          label: 'Print',
          icon: 'printer-outline',
          perform: () => printPdf({ sessionId, kind: 'ticket' }).unwrap(),
        },
      ]}
    />
  );

  if (query.data && query.data.session.status !== 'active') return <Redirect href={`/receipt/${sessionId}`} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Ticket"
          hasBackButton={!isNew}
          trailing={isNew && <Badge tone="success" icon="check" label="Entry saved" />}
        />
      }
      footer={
        <>
          {isCompact && actionRow}
          <PillButton label="Done" onPress={goBack} />
        </>
      }
    >
      <QueryContent query={query} skeletonHeights={[500]}>
        {(detail) => (
          <Animated.View entering={FadeInDown.duration(ANIMATION_MS)}>
            {/* Android removes a collapsable view from the native tree, and it then cannot be captured. */}
            <View ref={ticketRef} collapsable={false} style={{ backgroundColor: colors.background }}>
              <TicketCard detail={detail} />
            </View>
          </Animated.View>
        )}
      </QueryContent>
      {!isCompact && actionRow}
    </Screen>
  );
}

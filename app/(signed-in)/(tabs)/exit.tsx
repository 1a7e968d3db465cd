import { skipToken } from '@reduxjs/toolkit/query';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Card } from '@/components/cards/Card';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Toast } from '@/components/feedback/Toast';
import { SearchField } from '@/components/inputs/SearchField';
import { KeepAwake } from '@/components/layout/KeepAwake';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ActiveSessionRow } from '@/components/lists/ActiveSessionRow';
import { LatestExits } from '@/components/lists/LatestExits';
import { ListRow } from '@/components/lists/ListRow';
import { CameraUnavailableCard } from '@/components/scanner/CameraUnavailableCard';
import { ScannerFrame } from '@/components/scanner/ScannerFrame';
import { HelpText } from '@/components/text/HelpText';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useScanHandler } from '@/hooks/useScanHandler';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppSelector } from '@/store/hooks';

const MAX_RESULT_COUNT = 10;

export default function ExitScreen(): ReactElement {
  const router = useRouter();
  const { id: siteId } = useAppSelector(selectCurrentSite);
  const now = useCurrentMinute();
  const isCompact = useIsCompact();
  const camera = useCameraPermission();
  const scanHandler = useScanHandler();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const search = useScreenQuery(
    gateApi.useListActiveSessionsQuery,
    isSearching ? { siteId, searchText, limit: MAX_RESULT_COUNT } : skipToken,
    siteId,
  );
  const isCameraAvailable = !camera.error && (camera.status === null || camera.status === 'granted');
  const showsScanner = isCameraAvailable && !isSearching;
  // On a short phone a toast would cover half of the camera view.
  const hasInlineToast = showsScanner && !isCompact;

  function openCheckout(sessionId: string): void {
    Keyboard.dismiss();
    router.navigate(`/checkout/${sessionId}`);
    setSearchText('');
  }

  function openSingleMatch(): void {
    const [match, ...otherMatches] = search.data?.sessions ?? [];
    if (search.isCurrent && match && otherMatches.length === 0) openCheckout(match.id);
  }

  return (
    <Screen isTab hasInlineToast={hasInlineToast} header={<TabHeader title="Exit" />}>
      <KeepAwake />
      <SearchField value={searchText} onChangeText={setSearchText} onSubmit={openSingleMatch} />
      {isSearching && (
        <QueryContent isInline query={search} skeletonHeights={[62]}>
          {({ sessions, tariffs }) => (
            <>
              <Card>
                {sessions.length === 0 && (
                  <ListRow icon="magnify" title="No parked vehicle matches" subtitle="Try the plate’s digits alone." />
                )}
                {sessions.map((session) => (
                  <ActiveSessionRow
                    key={session.id}
                    session={session}
                    tariffs={tariffs}
                    now={now}
                    searchText={searchText}
                    onPress={() => openCheckout(session.id)}
                  />
                ))}
              </Card>
              {sessions.length === MAX_RESULT_COUNT && <HelpText>Type more of the plate to narrow the list.</HelpText>}
            </>
          )}
        </QueryContent>
      )}
      {showsScanner && (
        <ScannerFrame
          hasPermission={camera.status === 'granted'}
          toast={hasInlineToast && <Toast />}
          onError={camera.reportError}
          {...scanHandler}
        />
      )}
      {!isCameraAvailable && <CameraUnavailableCard camera={camera} />}
      {!isSearching && <LatestExits siteId={siteId} />}
    </Screen>
  );
}

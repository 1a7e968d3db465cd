import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Card } from '@/components/cards/Card';
import { ListRow } from '@/components/lists/ListRow';
import type { ActiveSession } from '@/domain/session';
import { useGoBack } from '@/hooks/useGoBack';
import { selectIsAdmin } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { Sheet } from './Sheet';
import { VoidSheet } from './VoidSheet';

export function CheckoutMenu({ session }: { session: ActiveSession }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const isAdmin = useAppSelector(selectIsAdmin);
  const [openSheet, setOpenSheet] = useState<'menu' | 'void' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function showTicket(): void {
    closeSheet();
    router.navigate(`/ticket/${session.id}`);
  }

  return (
    <>
      <RoundButton icon="dots-vertical" label="More" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={session.plate} onClose={closeSheet}>
          <Card>
            <ListRow icon="qrcode" title="Show ticket" onPress={showTicket} />
            {isAdmin && <ListRow isDestructive icon="cancel" title="Void entry" onPress={() => setOpenSheet('void')} />}
          </Card>
        </Sheet>
      )}
      {openSheet === 'void' && <VoidSheet sessions={[session]} onVoided={goBack} onClose={closeSheet} />}
    </>
  );
}

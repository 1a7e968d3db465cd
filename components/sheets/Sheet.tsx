import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSheetContext } from '@/components/inputs/BaseTextInput';
import { AppText } from '@/components/text/AppText';
import { ANIMATION_MS, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { ModalLayer } from './ModalLayer';

const ANIMATION_CONFIG = { duration: ANIMATION_MS };

interface SheetProps {
  title: string;
  message?: string;
  onClose(): void;
  /** Blocks every way of closing the sheet, while its action is running. */
  isLocked?: boolean;
  children: ReactNode;
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close" />;
}

function LockedBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} pressBehavior={0} />
  );
}

/** Open for as long as it is mounted. */
export function Sheet({ title, message, onClose, isLocked, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer onRequestClose={() => !isLocked && onClose()}>
      <BottomSheet
        accessible={false}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + SPACING.small}
        enablePanDownToClose={!isLocked}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backdropComponent={isLocked ? LockedBackdrop : ClosingBackdrop}
        backgroundStyle={[
          styles.background,
          { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.outline}` },
        ]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.textMuted }]}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
        >
          <AppText role="heading" size="heading" font="bold" align="center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: 0, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { width: 44, opacity: 0.4 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: 4 },
});

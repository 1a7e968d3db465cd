import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { accountThunks } from '@/store/accountThunks';
import { useAppDispatch } from '@/store/hooks';
import { PillButton } from './PillButton';

export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useAction(() => dispatch(accountThunks.signOut()));
  return (
    <PillButton
      variant="outlined"
      label="Sign out"
      isDisabled={signOut.isPending}
      onPress={signOut.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.page },
});

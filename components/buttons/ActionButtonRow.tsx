import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { PillButton } from './PillButton';

interface ButtonAction {
  label: string;
  icon: IconName;
  perform(): Promise<unknown>;
}

/** Buttons that run one at a time: a second share or print rejects while the first is open. */
export function ActionButtonRow({ actions }: { actions: ButtonAction[] }): ReactElement {
  const { run, isPending, pendingInput } = useAction((action: ButtonAction) => action.perform());
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <PillButton
          key={action.label}
          variant="outlined"
          label={action.label}
          icon={action.icon}
          isLoading={pendingInput?.label === action.label}
          isDisabled={isPending}
          onPress={() => run(action)}
          style={[styles.button, actions.length === 2 && styles.halfButton]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
  halfButton: { minWidth: '48%' },
});

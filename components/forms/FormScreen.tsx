import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { FieldError } from '@/components/text/FieldError';
import type { Form } from '@/hooks/useForm';

interface FormScreenProps<Values> {
  form: Form<Values>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
}

/** A screen with a submit button, which asks before any navigation discards its edits. */
export function FormScreen<Values>({
  form,
  title,
  subtitle,
  submitLabel,
  children,
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <FieldError
            align="center"
            error={form.hasRejectedFields ? 'Not saved. Check the marked fields.' : undefined}
          />
          <PillButton label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {children}
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={async () => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

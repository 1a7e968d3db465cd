import type { ReactElement } from 'react';
import { FilterPill } from '@/components/buttons/FilterPill';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { TextField } from '@/components/inputs/TextField';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/domain/format';
import { type ActiveSession, voidSchema } from '@/domain/session';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/store/hooks';
import { sessionThunks } from '@/store/sessionThunks';
import { showToast } from '@/store/toastSlice';
import { Sheet } from './Sheet';

const COMMON_REASONS = ['Wrong plate', 'Wrong type', 'Missed exit'];

interface VoidFormProps {
  sessions: ActiveSession[];
  onVoided(): void;
}

function formatSubject(sessions: ActiveSession[]): string {
  const [firstSession] = sessions;
  return firstSession && sessions.length === 1 ? firstSession.plate : formatCount(sessions.length, 'entry', 'entries');
}

function VoidForm({ sessions, onVoided }: VoidFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm(voidSchema, { reason: '' }, async ({ reason }) => {
    await dispatch(sessionThunks.voidSessions({ sessionIds: sessions.map(({ id }) => id), reason }));
    onVoided();
    dispatch(showToast({ tone: 'success', title: `${formatSubject(sessions)} voided` }));
  });

  return (
    <>
      <Row gap={SPACING.small} style={layoutStyles.wrap}>
        {COMMON_REASONS.map((reason) => (
          <FilterPill
            key={reason}
            label={reason}
            isSelected={form.values.reason === reason}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </Row>
      <Card>
        <TextField label="Reason" autoCapitalize="sentences" {...form.getFieldProps('reason')} onSubmit={form.submit} />
      </Card>
      <ErrorNotice error={form.submitError} />
      <PillButton variant="danger" label="Void" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function VoidSheet({ onClose, ...formProps }: VoidFormProps & { onClose(): void }): ReactElement {
  return (
    <Sheet
      title={`Void ${formatSubject(formProps.sessions)}?`}
      message="No fee is charged, and the record stays in History. This cannot be undone."
      onClose={onClose}
    >
      <VoidForm {...formProps} />
    </Sheet>
  );
}

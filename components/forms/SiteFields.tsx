import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { SiteTypePicker } from '@/components/inputs/SiteTypePicker';
import { TextField } from '@/components/inputs/TextField';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { SectionLabel } from '@/components/text/SectionLabel';
import type { SiteFormValues } from '@/domain/siteForm';
import type { Form } from '@/hooks/useForm';
import { FieldPair } from './FieldPair';

interface SiteFieldsProps {
  form: Form<SiteFormValues>;
  /** Shown under the site types. */
  children: ReactNode;
}

export function SiteFields({ form, children }: SiteFieldsProps): ReactElement {
  const { showsTicketAfterEntry } = form.values;
  return (
    <>
      <Card>
        <TextField label="Site name" autoCapitalize="words" {...form.getFieldProps('name')} />
      </Card>
      <SiteTypePicker value={form.values.siteType} onChange={(siteType) => form.setValue('siteType', siteType)} />
      {children}
      <SectionLabel>Spaces (optional)</SectionLabel>
      <Card>
        <FieldPair>
          <TextField
            label="Motorcycles"
            placeholder="No limit"
            inputMode="numeric"
            {...form.getFieldProps('motorcycleCapacity')}
          />
          <TextField label="Cars" placeholder="No limit" inputMode="numeric" {...form.getFieldProps('carCapacity')} />
        </FieldPair>
      </Card>
      <Card>
        <SwitchRow
          title="Show ticket after entry"
          subtitle="Turn off to go straight to the next plate"
          isChecked={showsTicketAfterEntry}
          onPress={() => form.setValue('showsTicketAfterEntry', !showsTicketAfterEntry)}
        />
      </Card>
    </>
  );
}

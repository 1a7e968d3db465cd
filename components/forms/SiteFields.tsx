import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/cards/Card';
import { AppIcon } from '@/components/icons/AppIcon';
import { OptionTile } from '@/components/inputs/OptionTile';
import { TextField } from '@/components/inputs/TextField';
import { Row } from '@/components/layout/Row';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { FittedText } from '@/components/text/FittedText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { SITE_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { SITE_TYPE_LABELS, SITE_TYPES } from '@/domain/site';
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
      <Row role="radiogroup" aria-label="Site type" gap={SPACING.small}>
        {SITE_TYPES.map((siteType) => {
          const isSelected = siteType === form.values.siteType;
          const color = isSelected ? 'primary' : 'text';
          return (
            <OptionTile
              key={siteType}
              label={SITE_TYPE_LABELS[siteType]}
              isSelected={isSelected}
              onPress={() => form.setValue('siteType', siteType)}
              style={styles.tile}
            >
              <AppIcon name={SITE_ICONS[siteType]} color={color} />
              <FittedText size="label" font="medium" color={color} align="center">
                {SITE_TYPE_LABELS[siteType]}
              </FittedText>
            </OptionTile>
          );
        })}
      </Row>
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

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 4, paddingVertical: SPACING.gap },
});

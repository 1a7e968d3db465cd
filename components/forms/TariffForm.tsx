import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { TariffPreviewCard } from '@/components/cards/TariffPreviewCard';
import { Notice } from '@/components/feedback/Notice';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { TextField, type TextFieldProps } from '@/components/inputs/TextField';
import { SectionLabel } from '@/components/text/SectionLabel';
import type { Option } from '@/constants/options';
import { formatCount, getCurrencySymbol } from '@/domain/format';
import type { Site } from '@/domain/site';
import type { Tariff } from '@/domain/tariff';
import { applyTariffForm, tariffFormSchema, type TariffFormValues, toTariffFormValues } from '@/domain/tariffForm';
import { VEHICLE_LABELS } from '@/domain/vehicle';
import { useEditForm } from '@/hooks/useEditForm';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { sitesApi } from '@/store/sitesApi';
import { FieldPair } from './FieldPair';
import { FormScreen } from './FormScreen';

const MINUTES_PROPS = { suffix: 'min' };
const MODE_OPTIONS: Option<Tariff['mode']>[] = [
  { value: 'flat', label: 'Flat' },
  { value: 'progressive', label: 'Progressive' },
];

interface TariffFormProps {
  site: Site;
  tariff: Tariff;
  activeCount: number;
}

export function TariffForm({ site, tariff, activeCount }: TariffFormProps): ReactElement {
  const { vehicleType } = tariff;
  const currency = useAppSelector(selectCurrency);
  const amountProps = { prefix: getCurrencySymbol(currency) };
  const [updateTariff] = sitesApi.useUpdateTariffMutation();
  const form = useEditForm({
    schema: tariffFormSchema,
    initialValues: toTariffFormValues(tariff),
    save: (values) => updateTariff({ siteId: site.id, vehicleType, values }),
    savedTitle: 'Tariff saved',
  });
  const previewTariff = tariffFormSchema.isValidSync(form.values) ? applyTariffForm(tariff, form.values) : null;

  function renderField(field: keyof TariffFormValues, label: string, unitProps: Partial<TextFieldProps>): ReactElement {
    return (
      <TextField selectTextOnFocus inputMode="numeric" label={label} {...unitProps} {...form.getFieldProps(field)} />
    );
  }

  return (
    <FormScreen
      form={form}
      title={`${VEHICLE_LABELS[vehicleType].singular} tariff`}
      subtitle={site.name}
      submitLabel="Save tariff"
    >
      <SegmentedControl
        label="Tariff mode"
        options={MODE_OPTIONS}
        value={form.values.mode}
        onChange={(mode) => form.setValue('mode', mode)}
      />
      {form.values.mode === 'progressive' && (
        <Card>
          <FieldPair>
            {renderField('firstMinutes', 'First period', MINUTES_PROPS)}
            {renderField('firstAmount', 'First amount', amountProps)}
          </FieldPair>
          <FieldPair>
            {renderField('nextMinutes', 'Each next period', MINUTES_PROPS)}
            {renderField('nextAmount', 'Amount for each', amountProps)}
          </FieldPair>
        </Card>
      )}
      <Card>
        {form.values.mode === 'flat'
          ? renderField('flatAmount', 'Amount', amountProps)
          : renderField('dailyCap', 'Daily cap (optional)', { ...amountProps, placeholder: 'None' })}
        {renderField('graceMinutes', 'Free grace period', MINUTES_PROPS)}
      </Card>
      <SectionLabel>Preview</SectionLabel>
      <TariffPreviewCard vehicleType={vehicleType} rules={previewTariff} />
      <Notice
        tone="neutral"
        title="Applies from the next checkout"
        message={
          activeCount > 0
            ? `That includes ${formatCount(activeCount, vehicleType)} parked here now.`
            : 'Earlier receipts do not change.'
        }
      />
    </FormScreen>
  );
}

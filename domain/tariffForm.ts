import { object, string, type StringSchema } from 'yup';
import { formatNumber } from './format';
import { MAX_AMOUNT, MAX_PERIOD_MINUTES, TARIFF_MODES, type TariffRules } from './tariff';
import { createWholeNumberSchema, formatOptionalNumber, parseWholeNumber } from './wholeNumber';

export type TariffFormValues = Pick<TariffRules, 'mode'> & Record<Exclude<keyof TariffRules, 'mode'>, string>;

const amountSchema = createWholeNumberSchema(0, MAX_AMOUNT);
const periodSchema = createWholeNumberSchema(1, MAX_PERIOD_MINUTES);

function restrictToMode(mode: TariffRules['mode'], schema: StringSchema): StringSchema {
  return string().when('mode', { is: mode, then: () => schema });
}

export const tariffFormSchema = object({
  mode: string().oneOf(TARIFF_MODES).required(),
  flatAmount: restrictToMode('flat', amountSchema),
  firstMinutes: restrictToMode('progressive', periodSchema),
  firstAmount: restrictToMode('progressive', amountSchema),
  nextMinutes: restrictToMode('progressive', periodSchema),
  nextAmount: restrictToMode('progressive', amountSchema),
  dailyCap: restrictToMode('progressive', createWholeNumberSchema(0, MAX_AMOUNT, { isOptional: true })),
  graceMinutes: createWholeNumberSchema(0, MAX_PERIOD_MINUTES),
});

export function toTariffFormValues(rules: TariffRules): TariffFormValues {
  return {
    mode: rules.mode,
    flatAmount: formatNumber(rules.flatAmount),
    firstMinutes: String(rules.firstMinutes),
    firstAmount: formatNumber(rules.firstAmount),
    nextMinutes: String(rules.nextMinutes),
    nextAmount: formatNumber(rules.nextAmount),
    dailyCap: formatOptionalNumber(rules.dailyCap),
    graceMinutes: String(rules.graceMinutes),
  };
}

/** Applies `values` that tariffFormSchema accepts. The fields of the other mode keep their stored values. */
export function applyTariffForm<Rules extends TariffRules>(storedRules: Rules, values: TariffFormValues): Rules {
  const rules = { ...storedRules, mode: values.mode, graceMinutes: Number(parseWholeNumber(values.graceMinutes)) };
  if (values.mode === 'flat') return { ...rules, flatAmount: Number(parseWholeNumber(values.flatAmount)) };
  return {
    ...rules,
    firstMinutes: Number(parseWholeNumber(values.firstMinutes)),
    firstAmount: Number(parseWholeNumber(values.firstAmount)),
    nextMinutes: Number(parseWholeNumber(values.nextMinutes)),
    nextAmount: Number(parseWholeNumber(values.nextAmount)),
    dailyCap: parseWholeNumber(values.dailyCap),
  };
}

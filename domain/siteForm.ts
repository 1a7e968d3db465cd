import { boolean, object, string } from 'yup';
import { MAX_CAPACITY, SITE_TYPES, type SiteDetails, siteNameSchema } from './site';
import { parseInput } from './validation';
import { createWholeNumberSchema, formatOptionalNumber, parseWholeNumber } from './wholeNumber';

export interface SiteFormValues extends Omit<SiteDetails, 'capacity'> {
  motorcycleCapacity: string;
  carCapacity: string;
}

const capacitySchema = createWholeNumberSchema(0, MAX_CAPACITY, { isOptional: true });

export const siteFormSchema = object({
  name: siteNameSchema,
  siteType: string().oneOf(SITE_TYPES).required(),
  motorcycleCapacity: capacitySchema,
  carCapacity: capacitySchema,
  showsTicketAfterEntry: boolean().required(),
});

export function toSiteFormValues({ name, siteType, capacity, showsTicketAfterEntry }: SiteDetails): SiteFormValues {
  return {
    name,
    siteType,
    showsTicketAfterEntry,
    motorcycleCapacity: formatOptionalNumber(capacity.motorcycle),
    carCapacity: formatOptionalNumber(capacity.car),
  };
}

export function parseSiteForm(values: SiteFormValues): SiteDetails {
  const { name, siteType, showsTicketAfterEntry } = parseInput(siteFormSchema, values);
  const capacity = {
    motorcycle: parseWholeNumber(values.motorcycleCapacity),
    car: parseWholeNumber(values.carCapacity),
  };
  return { name, siteType, showsTicketAfterEntry, capacity };
}

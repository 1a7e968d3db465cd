import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';

export function buildTariff(fields = {}) {
  return { ...DEFAULT_TARIFFS.general.motorcycle, ...fields };
}

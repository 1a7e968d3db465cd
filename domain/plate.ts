import { AppError } from './errors';
import type { VehicleType } from './vehicle';

const MIN_PLATE_LENGTH = 2;
const MAX_PLATE_LENGTH = 12;

export interface PlateSuggestion {
  plate: string;
  vehicleType: VehicleType;
  status: 'active' | 'completed';
}

export function normalizePlate(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toUpperCase();
}

export function toPlateKey(normalizedPlate: string): string {
  return normalizedPlate.replaceAll(' ', '');
}

/** Returns the on-screen text for an invalid plate, or null for a valid one. */
export function getPlateError(normalizedPlate: string): string | null {
  if (/[^A-Z0-9 ]/.test(normalizedPlate)) return 'Plates use only letters, digits and spaces';
  if (normalizedPlate.length < MIN_PLATE_LENGTH) return `Plates have at least ${MIN_PLATE_LENGTH} characters`;
  if (normalizedPlate.length > MAX_PLATE_LENGTH) return `Plates have at most ${MAX_PLATE_LENGTH} characters`;
  return null;
}

export function parsePlate(text: string): string {
  const normalizedPlate = normalizePlate(text);
  const plateError = getPlateError(normalizedPlate);
  if (plateError) throw new AppError('invalidInput', `Invalid plate "${normalizedPlate}"`, { text: plateError });
  return normalizedPlate;
}

import type { VehicleType } from '@/domain/vehicle';

export const LIGHT_COLORS = {
  background: '#F6F2EE',
  surface: '#FFFFFF',
  surfaceVariant: '#EDE5DD',
  surfaceSelected: '#FFFFFF',
  outline: '#E4DBD2',
  text: '#2E251F',
  textMuted: '#6B5D53',
  onPrimary: '#FFFFFF',
  primary: '#BF3F0B',
  primaryContainer: '#FFEADD',
  primaryMuted: '#E7B6A2',
  car: '#0E647A',
  carContainer: '#DDF0F5',
  success: '#166B44',
  successContainer: '#DDF2E5',
  warning: '#7A4B00',
  warningContainer: '#FFF0CC',
  error: '#B3261E',
  errorContainer: '#FCE6E4',
  neutral: '#6B5D53',
  neutralContainer: '#EDE5DD',
  // The same in both themes: gradient cards, the camera view, plates and the QR tile.
  white: '#FFFFFF',
  black: '#000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#141110',
  surface: '#211C1A',
  surfaceVariant: '#302926',
  surfaceSelected: '#524741',
  outline: '#39312D',
  text: '#F7F1EC',
  textMuted: '#B5A89E',
  onPrimary: '#2B1203',
  primary: '#FF9D61',
  primaryContainer: '#42240F',
  primaryMuted: '#754D35',
  car: '#6FCBE3',
  carContainer: '#12333D',
  success: '#72D6A0',
  successContainer: '#143324',
  warning: '#F5C86B',
  warningContainer: '#3A2D0E',
  error: '#FF9C94',
  errorContainer: '#431A17',
  neutral: '#B5A89E',
  neutralContainer: '#302926',
};

/** A colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'car' | 'success' | 'warning' | 'error' | 'neutral';

export const VEHICLE_TONES: Record<VehicleType, Tone> = { motorcycle: 'primary', car: 'car' };

export const VEHICLE_GRADIENTS: Record<VehicleType, [string, string]> = {
  motorcycle: ['#CC4709', '#A22C12'],
  car: ['#0F7389', '#134668'],
};

export const OVERLAY_COLORS = {
  light: 'rgba(255, 255, 255, 0.22)',
  dark: 'rgba(0, 0, 0, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

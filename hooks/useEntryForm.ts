import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getPlateError, normalizePlate, type PlateSuggestion } from '@/domain/plate';
import type { ActiveSession } from '@/domain/session';
import type { VehicleType } from '@/domain/vehicle';
import { selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sessionThunks } from '@/store/sessionThunks';
import { dismissToast } from '@/store/toastSlice';
import { type Action, useAction } from './useAction';
import { useScreenQuery } from './useScreenQuery';

export interface EntryForm {
  plateText: string;
  plateError: string | null;
  vehicleType: VehicleType;
  duplicate: ActiveSession | null;
  suggestions: PlateSuggestion[];
  canSave: boolean;
  save: Action;
  changePlateText(text: string): void;
  setVehicleType(vehicleType: VehicleType): void;
  applySuggestion(suggestion: PlateSuggestion): void;
}

export function useEntryForm(): EntryForm {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectCurrentSite);
  const [plateText, setPlateText] = useState('');
  const [vehicleType, setVehicleType] = useState<VehicleType>('motorcycle');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const plate = normalizePlate(plateText);
  const plateError = getPlateError(plate);
  const matchQuery = useScreenQuery(gateApi.useFindPlateMatchesQuery, { siteId: site.id, plate }, site.id);
  const matches = plate === '' ? undefined : matchQuery.data;
  const duplicate = matches?.duplicate ?? null;
  const canSave = plate !== '' && !(duplicate && matchQuery.isCurrent);

  function changePlateText(text: string): void {
    setPlateText(text);
    setHasSubmitted(false);
  }

  function applySuggestion(suggestion: PlateSuggestion): void {
    changePlateText(suggestion.plate);
    setVehicleType(suggestion.vehicleType);
  }

  const save = useAction(async () => {
    if (!canSave) return;
    setHasSubmitted(true);
    if (plateError) return;
    const session = await dispatch(sessionThunks.recordEntry({ siteId: site.id, plate, vehicleType }));
    changePlateText('');
    setVehicleType('motorcycle');
    dispatch(dismissToast());
    if (site.showsTicketAfterEntry) {
      Keyboard.dismiss();
      router.navigate(`/ticket/${session.id}?isNew=true`);
    }
  });

  return {
    plateText,
    // A single character is an unfinished plate, and becomes an error only on Save.
    plateError: plate.length > 1 || hasSubmitted ? plateError : null,
    vehicleType,
    duplicate,
    suggestions: matches?.suggestions ?? [],
    canSave,
    save,
    changePlateText,
    setVehicleType,
    applySuggestion,
  };
}

import { useState } from 'react';
import type { AppError } from '@/domain/errors';
import { type Action, useAction } from './useAction';

export interface InlineAction<Input = void> extends Action<Input> {
  /** The failure of the last run. */
  error: AppError | null;
  clearError(): void;
}

/** An action whose failure stays beside its control, as in a form or a sheet, which would cover a toast. */
export function useInlineAction<Input = void>(perform: (input: Input) => Promise<unknown>): InlineAction<Input> {
  const [error, setError] = useState<AppError | null>(null);
  const action = useAction((input: Input) => {
    setError(null);
    return perform(input);
  }, setError);
  return { ...action, error, clearError: () => setError(null) };
}

import { useRef, useState } from 'react';
import { getErrorText } from '@/constants/errorMessages';
import { type AppError, toAppError } from '@/domain/errors';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/toastSlice';

export interface Action<Input = void> {
  run(input: Input): Promise<void>;
  isPending: boolean;
  /** The argument of the call in progress. */
  pendingInput: Input | undefined;
}

/** Runs a user action once at a time, so a double tap acts once. A failure goes to `onError`, or else to a toast. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onError?: (error: AppError) => void,
): Action<Input> {
  const dispatch = useAppDispatch();
  // A ref as well as state, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [pendingCall, setPendingCall] = useState<{ input: Input } | null>(null);

  async function run(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingCall({ input });
    try {
      await perform(input);
    } catch (error) {
      if (onError) onError(toAppError(error));
      else dispatch(showToast({ tone: 'error', ...getErrorText(error) }));
    } finally {
      isRunningRef.current = false;
      setPendingCall(null);
    }
  }

  return { run, isPending: pendingCall !== null, pendingInput: pendingCall?.input };
}

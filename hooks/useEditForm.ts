import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/toastSlice';
import { type Form, useForm } from './useForm';
import { useGoBack } from './useGoBack';

interface EditForm<Values> extends Form<Values> {
  /** Leaves the screen without asking about unsaved changes, and shows `toastTitle`. */
  finishEditing(toastTitle: string): void;
}

interface EditFormOptions<Values> {
  schema: AnyObjectSchema;
  initialValues: Values;
  save(values: Values): { unwrap(): Promise<unknown> };
  savedTitle: string;
}

/** A form that fills a screen, and leaves it once saved. */
export function useEditForm<Values extends FormikValues>({
  schema,
  initialValues,
  save,
  savedTitle,
}: EditFormOptions<Values>): EditForm<Values> {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [toastTitle, finishEditing] = useState<string | null>(null);
  const form = useForm(schema, initialValues, async (values) => {
    await save(values).unwrap();
    finishEditing(savedTitle);
  });

  const leaveScreen = useEffectEvent((title: string) => {
    goBack();
    dispatch(showToast({ tone: 'success', title }));
  });
  // Leave in an effect, after the render that turns the unsaved-changes guard off.
  useEffect(() => {
    if (toastTitle !== null) leaveScreen(toastTitle);
  }, [toastTitle]);

  const isFinished = toastTitle !== null;
  return {
    ...form,
    isDirty: form.isDirty && !isFinished,
    isSubmitting: form.isSubmitting || isFinished,
    finishEditing,
  };
}

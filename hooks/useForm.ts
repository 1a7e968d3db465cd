import { type FormikValues, useFormik } from 'formik';
import type { AnyObjectSchema } from 'yup';
import type { AppError } from '@/domain/errors';
import { useInlineAction } from './useInlineAction';

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** True while a field that failed a submit is still invalid. */
  hasRejectedFields: boolean;
  /** The last failure of onSubmit, unless it is shown at a field. */
  submitError: AppError | null;
  submit(): void;
  setValue<Field extends keyof Values & string>(field: Field, value: Values[Field]): void;
  getError(field: keyof Values & string): string | undefined;
  getFieldProps(field: keyof Values & string): FieldProps;
}

/** Binds Formik to TextField. An AppError with `details.field` and `details.text` is shown at that field. */
export function useForm<Values extends FormikValues>(
  validationSchema: AnyObjectSchema,
  initialValues: Values,
  onSubmit: (values: Values) => Promise<unknown>,
): Form<Values> {
  const submission = useInlineAction(onSubmit);
  const failure = submission.error;
  const formik = useFormik({ initialValues, validationSchema, onSubmit: submission.run });

  function setValue(field: string, value: unknown): void {
    submission.clearError();
    void formik.setFieldValue(field, value);
  }

  function getError(field: string): string | undefined {
    if (failure?.details.field === field) return String(failure.details.text);
    const { touched, error } = formik.getFieldMeta(field);
    return touched ? error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    hasRejectedFields: (formik.submitCount > 0 && !formik.isValid) || failure?.details.field !== undefined,
    submitError: failure?.details.field === undefined ? failure : null,
    submit: formik.submitForm,
    setValue,
    getError,
    getFieldProps: (field) => ({
      value: formik.values[field],
      error: getError(field),
      onChangeText: (text) => setValue(field, text),
      // A field that was left empty is reported on submit, so that moving through a form raises no errors.
      onBlur: () => formik.values[field] !== '' && void formik.setFieldTouched(field),
    }),
  };
}

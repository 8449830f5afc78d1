import { getFieldErrors } from '@courier/domain/validation/field-errors';
import {
  getIn,
  setIn,
  useFormik,
  type FormikContextType,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import { useState } from 'react';
import type * as z from 'zod';

interface FormOptions<Values, Output> {
  /** Its issue messages are `FieldErrorCode`s, which fields translate when they render. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the parsed values. Resolves to true when they were saved. */
  onSubmit: (output: Output, form: FormikHelpers<Values>) => Promise<boolean>;
}

export type FormState<Values> = FormikContextType<Values> & { hasUnsavedChanges: boolean };

function validateValues<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const { error } = schema.safeParse(values);
  let errors: FormikErrors<Values> = {};
  for (const [path, code] of Object.entries(error ? getFieldErrors(error) : {})) {
    const isOmitted = code === 'invalid' && (getIn(values, path) ?? '') === '';
    errors = setIn(errors, path, isOmitted ? 'required' : code) as FormikErrors<Values>;
  }
  return errors;
}

export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): FormState<Values> {
  const [savedValues, setSavedValues] = useState<Values>();
  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: (values) => validateValues(schema, values),
    onSubmit: async (values, form) => {
      const isSaved = await onSubmit(schema.parse(values), form);
      if (isSaved) setSavedValues(values);
    },
  });
  const hasUnsavedChanges = formik.dirty && !formik.isSubmitting && formik.values !== savedValues;
  return { ...formik, hasUnsavedChanges };
}

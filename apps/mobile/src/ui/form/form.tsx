import { FormikProvider, getIn, useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../button';
import { LeaveGuard } from '../leave-guard';
import {
  FieldRegistryContext,
  listFieldsInReadingOrder,
  type FieldRegistry,
} from './field-registry';
import type { FormState } from './use-form';

interface FormProps<Values> extends PropsWithChildren {
  form: FormState<Values>;
  /** Asks before the screen closes with unsaved changes. */
  confirmsLeaving?: boolean;
}

/** Binds its fields to `form`, and moves to the first invalid one after a submission. */
export function Form<Values>({ form, confirmsLeaving, children }: FormProps<Values>): ReactNode {
  const [registry] = useState<FieldRegistry>(() => new Set());
  const { submitCount, isSubmitting, errors } = form;

  const revealFirstError = useEffectEvent(async () => {
    const fields = await listFieldsInReadingOrder(registry);
    const invalidField = fields.find(({ name }) => getIn(errors, name) !== undefined);
    invalidField?.scrollIntoView();
    invalidField?.focus?.();
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) void revealFirstError();
  }, [submitCount, isSubmitting]);

  return (
    <FormikProvider value={form}>
      <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
      {confirmsLeaving && <LeaveGuard hasUnsavedChanges={form.hasUnsavedChanges} />}
    </FormikProvider>
  );
}

export function SubmitButton(props: Omit<ButtonProps, 'onPress'>): ReactNode {
  const { submitForm, isSubmitting } = useFormikContext();
  return <Button isBusy={isSubmitting} {...props} onPress={submitForm} />;
}

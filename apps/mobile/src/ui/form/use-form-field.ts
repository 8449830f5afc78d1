import type { FieldErrorCode } from '@courier/domain/validation/field-errors';
import { useLingui } from '@lingui/react/macro';
import { getIn, useFormikContext } from 'formik';
import { use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import { FIELD_ERROR_MESSAGES } from '../../i18n/field-error-messages';
import { ScrollControlContext } from '../scroll-area';
import { useRequiredContext } from '../use-required-context';
import { FieldRegistryContext, type RegisteredField } from './field-registry';

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** The translated error, once the field has been touched or the form submitted. */
  error: string | undefined;
  /** Attach it to the field's outer view, with `collapsable={false}`. */
  viewRef: RefObject<View | null>;
}

/** Binds a control to the field `name` of the enclosing `Form`. */
export function useFormField<Value>(
  name: string,
  inputRef?: RefObject<TextInput | null>,
): FormField<Value> {
  const { t } = useLingui();
  const { values, errors, touched, submitCount, setFieldValue } = useFormikContext();
  const registry = useRequiredContext(FieldRegistryContext, 'Form');
  const scrollControl = use(ScrollControlContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    const field: RegisteredField = {
      name,
      view,
      scrollIntoView: () => scrollControl?.scrollIntoView(view),
      focus: inputRef && (() => inputRef.current?.focus()),
    };
    registry.add(field);
    return () => {
      registry.delete(field);
    };
  }, [registry, scrollControl, name, inputRef]);

  const errorCode = getIn(errors, name) as FieldErrorCode | undefined;
  const showsError = submitCount > 0 || getIn(touched, name) === true;
  return {
    value: getIn(values, name) as Value,
    setValue: (value) => void setFieldValue(name, value),
    error: errorCode && showsError ? t(FIELD_ERROR_MESSAGES[errorCode]) : undefined,
    viewRef,
  };
}

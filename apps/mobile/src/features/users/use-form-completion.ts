import type { RequestFailure, RequestResult } from '@courier/client/http/http-client';
import type { FieldErrors } from '@courier/domain/validation/field-errors';
import type { FormikHelpers } from 'formik';
import { useRequestFailureHandler } from '../../client/use-request-failure-handler';
import { navigateBack } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';

type FormCompletion = (
  result: RequestResult<unknown>,
  form: Pick<FormikHelpers<unknown>, 'setFieldError'>,
  successMessage: string,
) => boolean;

function getRefusedFields(failure: RequestFailure): FieldErrors {
  if (failure.kind !== 'refused') return {};
  const { code, fieldErrors = {} } = failure.refusal;
  return code === 'email_taken' ? { email: code } : fieldErrors;
}

/**
 * Returns a function that handles the server's answer to a form. It closes the screen on success
 * and returns true. Otherwise it shows the reason, at its field where it has one.
 */
export function useFormCompletion(): FormCompletion {
  const showSnackbar = useSnackbar();
  const handleRequestFailure = useRequestFailureHandler();

  return (result, form, successMessage) => {
    if (result.ok) {
      showSnackbar(successMessage);
      navigateBack();
      return true;
    }
    const fieldErrors = Object.entries(getRefusedFields(result.failure));
    for (const [name, code] of fieldErrors) form.setFieldError(name, code);
    if (fieldErrors.length === 0) handleRequestFailure(result.failure);
    return false;
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { describeError, describeFieldErrors } from '../api/errorMessages';

interface Options<Values extends FieldValues> {
  /** Its keys are the request's field names, so that the server's field errors find their input. */
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<unknown>;
}

/** A form that sends one request. A refusal shows at its field, or else in `formError`. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: Options<Values>) {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });

  function showRequestError(error: unknown) {
    const fieldErrors = Object.entries(describeFieldErrors(error)).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, message] of fieldErrors) {
      form.setError(name as FieldPath<Values>, { message });
    }
    if (fieldErrors.length === 0) {
      form.setError('root', { message: describeError(error) });
    }
  }

  const { isSubmitting, errors } = form.formState;
  const validateAndSend = form.handleSubmit(values => sendRequest(values).catch(showRequestError));

  function submitForm() {
    // The return key stays enabled during a request, and a repeat would count towards the lock.
    if (!isSubmitting) {
      void validateAndSend();
    }
  }

  return { form, submitForm, isSubmitting, formError: errors.root?.message };
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldErrors } from '@semblante/domain';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, failureCodeOf } from '../../services/api/ApiError';
import type { FailureCode } from '../../types/failure';
import { useExclusiveAction } from '../useExclusiveAction';

export interface Submission {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure: FailureCode | null;
}

export interface SchemaForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submission: Submission;
}

const FIELD_ERRORS_BY_CODE: Partial<Record<FailureCode, FieldErrors>> = {
  email_taken: { email: 'email_taken' },
  invalid_credentials: { password: 'credentials_wrong' },
  invalid_code: { code: 'code_invalid' },
};

function getFieldErrors(error: unknown): FieldErrors {
  if (!(error instanceof ApiError)) return {};
  return FIELD_ERRORS_BY_CODE[error.code] ?? error.fields;
}

/** Validates with the same `schema` as the server. If `saveValues` rejects, the input is kept. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  saveValues: (values: Values) => Promise<unknown>,
): SchemaForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<FailureCode | null>(null);

  async function submitValues(values: Values): Promise<void> {
    try {
      await saveValues(values);
    } catch (error) {
      const fieldErrors = Object.entries(getFieldErrors(error)).filter(([name]) => name in values);
      for (const [name, message] of fieldErrors) form.setError(name as Path<Values>, { message });
      if (fieldErrors.length === 0) setFailure(failureCodeOf(error));
    }
  }

  const [submitForm, isSubmitting] = useExclusiveAction(() => {
    setFailure(null);
    return form.handleSubmit(submitValues)();
  });

  return { form, submission: { submit: submitForm, busy: isSubmitting, failure } };
}

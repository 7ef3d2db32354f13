import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldErrors } from '@semblante/domain';
import { useRef, useState } from 'react';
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

const FIELDS_AT_FAULT: Partial<Record<FailureCode, FieldErrors>> = {
  email_taken: { email: 'email_taken' },
  invalid_credentials: { password: 'credentials_wrong' },
  invalid_code: { code: 'code_invalid' },
};

const fieldsAtFault = (error: unknown): FieldErrors =>
  error instanceof ApiError ? (FIELDS_AT_FAULT[error.code] ?? error.fields) : {};

/** A form checked by the schema that the server uses too. A failed `save` keeps what was typed. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Values) => Promise<unknown>,
): SchemaForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const running = useRef(false);

  const saveOrExplain = async (values: Values): Promise<void> => {
    try {
      await save(values);
    } catch (error) {
      const faults = Object.entries(fieldsAtFault(error)).filter(([name]) => name in values);
      for (const [name, message] of faults) form.setError(name as Path<Values>, { message });
      if (faults.length === 0) setFailure(failureCodeOf(error));
    }
  };

  const submit = async (): Promise<void> => {
    // A double tap arrives before the button has been drawn as busy.
    if (running.current) return;
    running.current = true;
    setFailure(null);
    await form.handleSubmit(saveOrExplain)();
    running.current = false;
  };

  return { form, submission: { submit, busy: form.formState.isSubmitting, failure } };
}

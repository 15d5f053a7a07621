import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

/** Puts `error` beside each of `fieldNames` that it names, or else on `root`. */
export function applyServerError<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fieldNames: Path<Values>[],
): void {
  const refusedNames = fieldNames.filter(name =>
    getFieldErrorMessage(error, name),
  );
  for (const name of refusedNames) {
    setError(name, { message: getFieldErrorMessage(error, name) });
  }
  if (refusedNames.length === 0) {
    setError('root', { message: getErrorMessage(error) });
  }
}

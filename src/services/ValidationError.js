import pickBy from 'lodash/pickBy';

export class ValidationError extends Error {
  constructor(fieldErrors) {
    super(`invalid fields: ${JSON.stringify(fieldErrors)}`);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

/** @throws {ValidationError} If any value of `fieldErrors` is not null. */
export function assertValidFields(fieldErrors) {
  const presentErrors = pickBy(fieldErrors);
  if (Object.keys(presentErrors).length > 0) throw new ValidationError(presentErrors);
}

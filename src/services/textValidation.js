// A field error is `{code, ...values}`, where `code` names a message under `validation`.
// `isIncomplete` marks an error that a form shows only once the user tries to save.

/** Trims `text` and removes NUL characters, at which SQLite on iOS truncates bound text. */
export function normalizeText(text) {
  return text.replaceAll('\0', '').trim();
}

function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns the field error of `text`, or null. Length is in code points, after normalization. */
export function validateText(text, { maxLength, requiredCode }) {
  const length = countCodePoints(normalizeText(text));
  if (length === 0 && requiredCode) return { code: requiredCode, isIncomplete: true };
  if (length > maxLength) return { code: 'tooLong', maxLength, count: length - maxLength };
  return null;
}

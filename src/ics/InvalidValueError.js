/** One value is unreadable. The component that holds it is skipped, and parsing continues. */
export class InvalidValueError extends Error {
  constructor(valueType, text) {
    super(`invalid ${valueType} value: ${text}`);
    this.name = 'InvalidValueError';
  }
}

/** Returns the results of `readItem` for those `items` for which it throws no InvalidValueError. */
export function mapValidItems(items, readItem) {
  const results = [];
  for (const item of items) {
    try {
      results.push(readItem(item));
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
    }
  }
  return results;
}

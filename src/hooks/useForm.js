import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';

/** Holds the values of a form and whether they differ from the ones it started with. */
export function useFormValues(initialValues) {
  const [cleanValues, setCleanValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);

  return {
    values,
    isDirty: !isEqual(values, cleanValues),
    changeValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    resetValues(nextValues) {
      setCleanValues(nextValues);
      setValues(nextValues);
    },
  };
}

/**
 * Decides which of `fieldErrors` are visible. `fieldErrors` maps each field name, in screen order,
 * to its error or null.
 */
export function useFormErrors(fieldErrors) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsRef = useRef({});

  function focusField(fieldName) {
    inputsRef.current[fieldName]?.focus();
  }

  return {
    focusField,
    getFieldProps(fieldName) {
      const error = fieldErrors[fieldName];
      return {
        error: isSubmitted || !error?.isIncomplete ? error : null,
        ref: (input) => {
          inputsRef.current[fieldName] = input;
        },
      };
    },
    /** Returns true if no field has an error. Otherwise shows all errors and focuses the first. */
    checkFields() {
      const invalidFieldName = Object.keys(fieldErrors).find((name) => fieldErrors[name]);
      setIsSubmitted(invalidFieldName !== undefined);
      if (invalidFieldName) focusField(invalidFieldName);
      return invalidFieldName === undefined;
    },
  };
}

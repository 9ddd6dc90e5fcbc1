import Field from './Field';
import InputBox from './InputBox';

/** With `onSubmitNext`, the return key reads Next and calls it without closing the keyboard. */
export default function TextField({ label, error, onSubmitNext, ...inputProps }) {
  const nextKeyProps = onSubmitNext && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onSubmitNext,
  };
  return (
    <Field label={label} error={error}>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...nextKeyProps} {...inputProps} />
    </Field>
  );
}

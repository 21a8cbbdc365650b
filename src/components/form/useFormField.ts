import { useField, useFormikContext } from 'formik';

/** Binds a control to the enclosing `Form`. `error` appears once the field was left or submitted. */
export function useFormField<Value>(name: string) {
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);
  const showsError = (touched || submitCount > 0) && typeof error === 'string';

  return {
    value,
    error: showsError ? error : undefined,
    onChange: (newValue: Value) => {
      setValue(newValue);
    },
    onBlur: () => {
      setTouched(true);
    },
  };
}

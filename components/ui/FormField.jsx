import { useController } from 'react-hook-form';

/** Binds the field component `as` to `name` in a react-hook-form `control`. */
export function FormField({ as: FieldComponent, control, name, onChange, error, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur } = field;

  function handleChange(newValue) {
    field.onChange(newValue);
    onChange?.(newValue);
  }

  return (
    <FieldComponent
      ref={ref}
      value={value}
      onChange={handleChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
      {...fieldProps}
    />
  );
}

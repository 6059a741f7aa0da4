import { useController } from "react-hook-form";
import { TextField } from "#components/ui/TextField";

/** Binds the field component `as` to the react-hook-form value `name`. */
export function FormField({ control, name, as: Input = TextField, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

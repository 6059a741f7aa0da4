import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { setFormError } from "#utils/setFormError";

/** A form with the single field `name`. An error thrown by `onSubmit(value)` appears beside it. */
export function useFieldForm({ name, schema, defaultValue = "", onSubmit }) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { [name]: defaultValue },
  });

  const { isDirty, isSubmitting } = form.formState;

  const submitValue = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values[name]);
    } catch (error) {
      setFormError(form, error, name);
    }
  });

  return {
    fieldProps: { control: form.control, name },
    isDirty,
    isSubmitting,
    setValue: (value) => form.setValue(name, value, { shouldDirty: true }),
    reset: () => form.reset(),
    async submit() {
      if (!isSubmitting) await submitValue();
    },
  };
}

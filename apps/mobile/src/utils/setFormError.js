/** Shows `error` beside the field that it names, or else on `fallbackField`. */
export function setFormError(form, error, fallbackField = "root") {
  const hasField =
    Boolean(error.field) && form.getValues(error.field) !== undefined;
  form.setError(
    hasField ? error.field : fallbackField,
    {
      type: error.code,
      message: error.message,
    },
    { shouldFocus: true },
  );
}

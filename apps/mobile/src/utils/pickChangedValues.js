/**
 * Picks from the submitted `values` the fields that the user changed in `form`, so that a PATCH
 * never overwrites the partner's edit of another field.
 */
export function pickChangedValues(form, values) {
  const { defaultValues } = form.formState;
  const isChanged = ([field]) =>
    JSON.stringify(form.getValues(field)) !==
    JSON.stringify(defaultValues[field]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

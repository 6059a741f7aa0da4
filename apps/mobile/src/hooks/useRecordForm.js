import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { useDraftForm } from "#hooks/useDraftForm";
import { createId } from "#utils/createId";
import { pickChangedValues } from "#utils/pickChangedValues";
import { setFormError } from "#utils/setFormError";

/**
 * A draft form over the fields of `emptyValues` that updates `record`, or creates one without it.
 * `writes` comes from `useRecordWrites`, and `onSaved` receives the record's id.
 */
export function useRecordForm({
  kind,
  record,
  emptyValues,
  schema,
  writes,
  pickChanges = pickChangedValues,
  onSaved,
}) {
  const navigation = useNavigation();
  const defaultValues = Object.fromEntries(
    Object.entries(emptyValues).map(([field, emptyValue]) => [
      field,
      record?.[field] ?? emptyValue,
    ]),
  );
  const form = useDraftForm(`${kind}:${record?.id ?? "new"}`, {
    resolver: yupResolver(schema),
    defaultValues,
  });

  const submit = form.handleSubmit(async (values) => {
    const id = record?.id ?? createId();
    try {
      await form.submitDraft(
        record
          ? writes.updateRecord(record, pickChanges(form, values))
          : writes.createRecord({ ...values, id }),
      );
      // The user may have left while the request was in flight.
      if (navigation.isFocused()) onSaved(id);
    } catch (error) {
      setFormError(form, error);
    }
  });

  return { form, submit };
}

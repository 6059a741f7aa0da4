import { useNavigation } from "@react-navigation/native";
import { tripSchema } from "@twomorrow/rules";
import { RecordEditor } from "#components/Record/RecordEditor";
import { StopsField } from "#components/TripEditor/StopsField";
import { TripDateFields } from "#components/TripEditor/TripDateFields";
import { Card } from "#components/ui/Card";
import { FormField } from "#components/ui/FormField";
import { useRecordForm } from "#hooks/useRecordForm";
import { useRecordWrites } from "#hooks/useRecordWrites";
import { pickChangedValues } from "#utils/pickChangedValues";

const EMPTY_TRIP = { title: "", start: null, end: null, stops: [] };

/** The API takes `start` and `end` only as a pair. */
function pickTripChanges(form, values) {
  const changes = pickChangedValues(form, values);
  const { start, end } = values;
  return changes.start || changes.end ? { ...changes, start, end } : changes;
}

export function TripEditor({ trip }) {
  const navigation = useNavigation();
  const writes = useRecordWrites({
    kind: "trip",
    label: "Trip",
    resource: "trips",
  });
  const { form, submit } = useRecordForm({
    kind: "trip",
    record: trip,
    emptyValues: EMPTY_TRIP,
    schema: tripSchema,
    writes,
    pickChanges: pickTripChanges,
    onSaved: (id) =>
      trip ? navigation.goBack() : navigation.replace("Trip", { id }),
  });

  function deleteTrip() {
    navigation.popTo("Tabs", { screen: "Trips" });
    return writes.deleteRecord(trip);
  }

  return (
    <RecordEditor
      noun="trip"
      form={form}
      submit={submit}
      deleteMessage="It goes for you both. Its memories stay in your diary."
      onDelete={trip && deleteTrip}
    >
      <Card>
        <FormField
          control={form.control}
          name="title"
          label="Title"
          placeholder="A long weekend by the sea"
        />
        <TripDateFields form={form} />
      </Card>
      <Card>
        <FormField control={form.control} name="stops" as={StopsField} />
      </Card>
    </RecordEditor>
  );
}

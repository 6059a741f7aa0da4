import { MAX_EVENT_NOTE_LENGTH } from "@twomorrow/rules";
import { RoutineFields } from "#components/EventEditor/RoutineFields";
import { WhenFields } from "#components/EventEditor/WhenFields";
import { RecordEditor } from "#components/Record/RecordEditor";
import { Card } from "#components/ui/Card";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { FormField } from "#components/ui/FormField";
import { SwitchRow } from "#components/ui/SwitchRow";
import { useEventForm } from "#hooks/useEventForm";
import { useEventOwners } from "#hooks/useEventOwners";

export default function EventEditorScreen({ route }) {
  const { event, occurrence } = route.params;
  const { form, submit, deleteEvent } = useEventForm(route.params);
  const { control } = form;
  const ownerOptions = useEventOwners().map(({ id, label }) => ({
    value: id,
    label,
  }));

  return (
    <RecordEditor
      noun={event?.rrule ? "routine" : "event"}
      form={form}
      submit={submit}
      deleteMessage={occurrence && "The rest of the routine stays."}
      onDelete={(event || occurrence) && deleteEvent}
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="Dinner with friends"
        />
        <FormField
          control={control}
          name="ownerId"
          as={ChoiceChips}
          label="Whose is it?"
          options={ownerOptions}
        />
      </Card>
      <Card className="pt-2">
        <FormField
          control={control}
          name="when"
          as={WhenFields}
          otherZone={event?.isInOtherZone ? event.tz : undefined}
        />
      </Card>
      {!occurrence && (
        <Card>
          <FormField
            control={control}
            name="routine"
            as={RoutineFields}
            startDate={form.watch("when").start.slice(0, 10)}
          />
        </Card>
      )}
      <Card>
        <FormField
          control={control}
          name="note"
          label="Note"
          placeholder="Where, or what to bring"
          multiline
          limit={MAX_EVENT_NOTE_LENGTH}
        />
        <FormField
          control={control}
          name="busy"
          as={SwitchRow}
          title="Counts as busy"
          subtitle="Turn off for birthdays and reminders, so Ideas can still use the time."
        />
      </Card>
    </RecordEditor>
  );
}

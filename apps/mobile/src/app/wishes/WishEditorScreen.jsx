import { MAX_WISH_NOTE_LENGTH, wishSchema } from "@twomorrow/rules";
import { RecordEditor } from "#components/Record/RecordEditor";
import { Card } from "#components/ui/Card";
import { FormField } from "#components/ui/FormField";
import { useRecordForm } from "#hooks/useRecordForm";
import { useWishWrites } from "#hooks/useWishWrites";

const EMPTY_WISH = { title: "", note: "", url: null };

export default function WishEditorScreen({ navigation, route }) {
  const wish = route.params?.wish;
  const writes = useWishWrites();
  const { form, submit } = useRecordForm({
    kind: "wish",
    record: wish,
    emptyValues: EMPTY_WISH,
    schema: wishSchema,
    writes,
    onSaved: () => navigation.goBack(),
  });

  function deleteWish() {
    navigation.goBack();
    return writes.deleteRecord(wish);
  }

  return (
    <RecordEditor
      noun="wish"
      form={form}
      submit={submit}
      deleteMessage="It comes off your wishlist."
      onDelete={wish && deleteWish}
    >
      <Card>
        <FormField
          control={form.control}
          name="title"
          label="Wish"
          placeholder="A pottery class"
          autoFocus={!wish}
        />
        <FormField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Size, colour, or why you’d love it"
          multiline
          limit={MAX_WISH_NOTE_LENGTH}
        />
        <FormField
          control={form.control}
          name="url"
          label="Link"
          placeholder="Paste a web address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </RecordEditor>
  );
}

import { fireEvent, screen } from "@testing-library/react-native";
import { useFieldArray } from "react-hook-form";
import { Button } from "#components/ui/Button";
import { FormField } from "#components/ui/FormField";
import { Text } from "#components/ui/Text";
import { useDraftForm } from "#hooks/useDraftForm";
import { ME } from "./support/fixtures";
import { renderWithApp } from "./support/render";

function NoteForm({ note }) {
  const form = useDraftForm("note", { defaultValues: note });
  const { fields } = useFieldArray({ control: form.control, name: "tags" });
  const editedFields = Object.keys(form.formState.dirtyFields).filter(
    (name) => name !== "tags" && form.formState.dirtyFields[name],
  );
  return (
    <>
      <FormField control={form.control} name="title" label="Title" />
      <FormField control={form.control} name="text" label="Text" />
      <Text>Tags: {fields.map(({ name }) => name).join()}</Text>
      <Text>Edited: {editedFields.join()}</Text>
      <Button label="Discard" onPress={form.clearDraft} />
    </>
  );
}

async function renderEditedNote() {
  const note = { title: "Saved title", text: "", tags: [{ name: "old" }] };
  const app = await renderWithApp(<NoteForm note={note} />);
  fireEvent.changeText(screen.getByLabelText("Text"), "Half a thought");
  return { ...app, note };
}

test("a draft survives a restart", async () => {
  const { restart } = await renderEditedNote();
  await restart();
  expect(screen.getByLabelText("Text")).toHaveDisplayValue("Half a thought");
});

test("a restored field counts as edited", async () => {
  const { restart } = await renderEditedNote();
  await restart();
  expect(await screen.findByText("Edited: text")).toBeOnTheScreen();
});

test("a draft does not restore outdated values of unedited fields", async () => {
  const { restart, note } = await renderEditedNote();
  Object.assign(note, { title: "Renamed", tags: [{ name: "new" }] });
  await restart();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Renamed");
  expect(screen.getByText("Tags: new")).toBeOnTheScreen();
});

test("a draft that cannot be stored is reported once", async () => {
  const { services } = await renderEditedNote();
  services.storage.setItem = () => Promise.reject(new Error("Disk full"));
  fireEvent.changeText(screen.getByLabelText("Text"), "A whole");
  fireEvent.changeText(screen.getByLabelText("Text"), "A whole thought");
  expect(await screen.findAllByText(/couldn’t save this/)).toHaveLength(1);
});

test("a cleared draft is not restored", async () => {
  const { restart } = await renderEditedNote();
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  await restart();
  expect(screen.getByLabelText("Text")).toHaveDisplayValue("");
});

test("a draft is not restored in another couple", async () => {
  const { api, restart, services } = await renderEditedNote();
  api.routes["GET /me"] = { ...ME, coupleId: "another-couple" };
  await services.storage.removeItem(`queries:${ME.id}`);
  await restart();
  expect(screen.getByLabelText("Text")).toHaveDisplayValue("");
});

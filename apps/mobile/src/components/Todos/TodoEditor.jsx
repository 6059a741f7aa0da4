import { yupResolver } from "@hookform/resolvers/yup";
import { TODO_MAX_LENGTH, todoSchema } from "@twomorrow/rules";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { FormField } from "#components/ui/FormField";
import { Sheet } from "#components/ui/Sheet";
import { useMembers } from "#hooks/useMembers";
import { useTodoActions } from "#hooks/useTodos";
import { useTw } from "#hooks/useTw";
import { confirmDiscard } from "#utils/confirm";
import { pickChangedValues } from "#utils/pickChangedValues";

export function TodoEditor({ todo, onClose }) {
  const tw = useTw();
  const { updateTodo, deleteTodo } = useTodoActions();
  const assigneeOptions = [
    { value: null, label: "Either of you" },
    ...useMembers().map(({ id, name }) => ({ value: id, label: name })),
  ];
  const form = useForm({
    resolver: yupResolver(todoSchema),
    defaultValues: { text: todo.text, assignee: todo.assignee },
  });
  const { isDirty } = form.formState;

  const handleSave = form.handleSubmit((values) => {
    if (isDirty) updateTodo(todo, pickChangedValues(form, values));
    onClose();
  });

  function handleDelete() {
    deleteTodo(todo);
    onClose();
  }

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title="Edit to-do" onClose={handleClose}>
      <FormField
        control={form.control}
        name="text"
        label="What needs doing?"
        multiline
        limit={TODO_MAX_LENGTH}
        inputClassName="min-h-18"
      />
      <FormField
        control={form.control}
        name="assignee"
        as={ChoiceChips}
        label="Who’s on it?"
        options={assigneeOptions}
      />
      <View style={tw("mt-2 flex-row gap-3")}>
        <Button
          label="Delete"
          variant="danger"
          className="flex-1"
          onPress={handleDelete}
        />
        <Button label="Save" className="flex-2" onPress={handleSave} />
      </View>
    </Sheet>
  );
}

import { yupResolver } from "@hookform/resolvers/yup";
import { TODO_MAX_LENGTH, todoSchema } from "@twomorrow/rules";
import { RecordSheet } from "#components/Record/RecordSheet";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { FormField } from "#components/ui/FormField";
import { useDraftForm } from "#hooks/useDraftForm";
import { useMembers } from "#hooks/useMembers";
import { useTodoActions } from "#hooks/useTodos";
import { pickChangedValues } from "#utils/pickChangedValues";

export function TodoEditor({ todo, onClose }) {
  const { updateTodo, deleteTodo } = useTodoActions();
  const assigneeOptions = [
    { value: null, label: "Either of you" },
    ...useMembers().map(({ id, name }) => ({ value: id, label: name })),
  ];
  const form = useDraftForm(`todo:${todo.id}`, {
    resolver: yupResolver(todoSchema),
    defaultValues: { text: todo.text, assignee: todo.assignee },
  });
  const { isDirty } = form.formState;

  function closeEditor() {
    form.clearDraft();
    onClose();
  }

  const handleSave = form.handleSubmit((values) => {
    if (isDirty) updateTodo(todo, pickChangedValues(form, values));
    closeEditor();
  });

  // The toast offers an undo, so no confirmation is needed.
  function handleDelete() {
    deleteTodo(todo);
    closeEditor();
  }

  return (
    <RecordSheet
      noun="to-do"
      form={form}
      submit={handleSave}
      onDelete={handleDelete}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="text"
        label="What needs doing?"
        multiline
        limit={TODO_MAX_LENGTH}
        inputClassName="min-h-24"
      />
      <FormField
        control={form.control}
        name="assignee"
        as={ChoiceChips}
        label="Who’s on it?"
        options={assigneeOptions}
      />
    </RecordSheet>
  );
}

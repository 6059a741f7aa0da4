import { yupResolver } from "@hookform/resolvers/yup";
import { todoSchema } from "@twomorrow/rules";
import Plus from "lucide-react-native/icons/plus";
import { useEffect } from "react";
import { FormField } from "#components/ui/FormField";
import { IconButton } from "#components/ui/IconButton";
import { useDraftForm } from "#hooks/useDraftForm";
import { useTodoActions } from "#hooks/useTodos";

export function TodoComposer() {
  const { addTodo } = useTodoActions();
  const { control, formState, handleSubmit, reset, setFocus, clearDraft } =
    useDraftForm("todo", {
      resolver: yupResolver(todoSchema),
      defaultValues: { text: "" },
    });

  const { isDirty: hasText, isSubmitSuccessful } = formState;

  const submitTodo = handleSubmit(({ text }) => {
    addTodo(text);
    clearDraft();
  });

  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  return (
    <FormField
      control={control}
      name="text"
      label="New to-do"
      hideLabel
      placeholder="Add a to-do"
      className="px-4 pb-2 pt-1"
      enterKeyHint="done"
      submitBehavior={hasText ? "submit" : "blurAndSubmit"}
      onSubmitEditing={hasText ? submitTodo : undefined}
      trailing={
        <IconButton
          icon={Plus}
          label="Add to-do"
          variant="soft"
          className="mr-0.5 rounded-xl"
          onPress={hasText ? submitTodo : () => setFocus("text")}
        />
      }
    />
  );
}

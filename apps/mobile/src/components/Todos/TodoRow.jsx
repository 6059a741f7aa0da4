import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Card } from "#components/ui/Card";
import { Checkbox } from "#components/ui/Checkbox";
import { IconButton } from "#components/ui/IconButton";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useMembers } from "#hooks/useMembers";
import { useTodoActions } from "#hooks/useTodos";

export const TodoRow = memo(function TodoRow({ todo, onEdit }) {
  const { updateTodo, deleteTodo } = useTodoActions();
  const assignee = useMembers().find(({ id }) => id === todo.assignee);
  return (
    <Card className="flex-row items-center gap-0 rounded-button p-1">
      <Checkbox
        label={todo.text}
        value={todo.done}
        onChange={(done) => updateTodo(todo, { done })}
      />
      <Touchable
        aria-label={`Edit ${todo.text}${assignee ? ` (${assignee.name})` : ""}`}
        className="flex-1 flex-row items-center gap-2 py-1.5 pl-1 pr-2"
        onPress={() => onEdit(todo)}
      >
        <Text className={["flex-1", todo.done && "text-muted line-through"]}>
          {todo.text}
        </Text>
        {assignee && !todo.done && (
          <AvatarBadge avatar={assignee.avatar} size={28} />
        )}
      </Touchable>
      {todo.done && (
        <IconButton
          icon={X}
          label={`Delete ${todo.text}`}
          variant="plain"
          onPress={() => deleteTodo(todo)}
        />
      )}
    </Card>
  );
});

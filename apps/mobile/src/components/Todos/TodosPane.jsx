import ListChecks from "lucide-react-native/icons/list-checks";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useState } from "react";
import { View } from "react-native";
import { GroupHeading } from "#components/Record/GroupHeading";
import { TodoComposer } from "#components/Todos/TodoComposer";
import { TodoEditor } from "#components/Todos/TodoEditor";
import { TodoRow } from "#components/Todos/TodoRow";
import { TodoSkeleton } from "#components/Todos/TodoSkeleton";
import { Card } from "#components/ui/Card";
import { EmptyState } from "#components/ui/EmptyState";
import { ListRow } from "#components/ui/ListRow";
import { PagedList } from "#components/ui/PagedList";
import { useTodos } from "#hooks/useTodos";
import { useTw } from "#hooks/useTw";

function DoneHeading({ isEverythingDone }) {
  return (
    <>
      {isEverythingDone && (
        <Card className="mb-2">
          <ListRow
            icon={PartyPopper}
            title="All done"
            subtitle="Put your feet up."
          />
        </Card>
      )}
      <GroupHeading>Done</GroupHeading>
    </>
  );
}

export function TodosPane() {
  const tw = useTw();
  const { query, todos } = useTodos();
  const [editedTodo, setEditedTodo] = useState(null);
  const firstDoneIndex = todos.findIndex((todo) => todo.done);

  return (
    <View style={tw("flex-1")}>
      <TodoComposer />
      <PagedList
        query={query}
        items={todos}
        className="gap-2"
        skeleton={<TodoSkeleton />}
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <>
            {index === firstDoneIndex && (
              <DoneHeading isEverythingDone={index === 0} />
            )}
            <TodoRow todo={item} onEdit={setEditedTodo} />
          </>
        )}
        empty={
          <EmptyState
            icon={ListChecks}
            title="One list for you both"
            message="Add the first thing above. It works even with no signal."
          />
        }
      />
      {editedTodo && (
        <TodoEditor todo={editedTodo} onClose={() => setEditedTodo(null)} />
      )}
    </View>
  );
}

import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { OwnQuestionForm } from "#components/OwnQuestions/OwnQuestionForm";
import { Button } from "#components/ui/Button";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { Sheet } from "#components/ui/Sheet";
import { useOwnQuestionWrites } from "#hooks/useOwnQuestions";
import { confirmAction } from "#utils/confirm";
import { showErrorToast } from "#utils/toasts";

function QuestionEditor({ question, onDone }) {
  const { editQuestion, deleteQuestion } = useOwnQuestionWrites();

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: "Delete this question?",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    onDone();
    deleteQuestion(question.id).catch(showErrorToast);
  }

  return (
    <>
      <OwnQuestionForm
        question={question}
        submitLabel="Save changes"
        onSubmit={(text) => editQuestion(question.id, text)}
        onDone={onDone}
      />
      <Button label="Delete question" variant="danger" onPress={handleDelete} />
    </>
  );
}

export function QueuedQuestions({ questions }) {
  const [editedQuestion, setEditedQuestion] = useState(null);
  const closeSheet = () => setEditedQuestion(null);
  return (
    <>
      <RowGroup title="Waiting for their day">
        {questions.map((question) => (
          <ListRow
            key={question.id}
            icon={Lock}
            title={question.text}
            onPress={() => setEditedQuestion(question)}
          />
        ))}
      </RowGroup>
      <Sheet
        visible={editedQuestion !== null}
        title="Edit your question"
        onClose={closeSheet}
      >
        <QuestionEditor question={editedQuestion} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

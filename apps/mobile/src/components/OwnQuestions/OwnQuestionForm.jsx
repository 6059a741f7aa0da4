import { OWN_QUESTION_MAX_LENGTH, ownQuestionSchema } from "@twomorrow/rules";
import { DraftTextForm } from "#components/QuestionCard/DraftTextForm";

/** Edits `question`, or writes a new one when it is absent. */
export function OwnQuestionForm({ question, ...formProps }) {
  return (
    <DraftTextForm
      draftKey={`own-question:${question?.id ?? "new"}`}
      schema={ownQuestionSchema}
      savedText={question?.text}
      label="Your question"
      limit={OWN_QUESTION_MAX_LENGTH}
      {...formProps}
    />
  );
}

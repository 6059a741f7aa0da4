import { AmountField } from "#components/Money/AmountField";
import { CurrencyField } from "#components/Money/CurrencyField";
import { RecordEditor } from "#components/Record/RecordEditor";
import { Card } from "#components/ui/Card";
import { FormField } from "#components/ui/FormField";
import { Text } from "#components/ui/Text";
import { useGoalForm } from "#hooks/useGoalForm";

export default function GoalEditorScreen({ route }) {
  const goal = route.params?.goal;
  const { form, submit, deleteGoal } = useGoalForm(goal);
  const { control } = form;
  const hasSavings = goal?.savedCents > 0;

  return (
    <RecordEditor
      noun="goal"
      form={form}
      submit={submit}
      deleteMessage="Its history goes with it, for you both."
      onDelete={goal && deleteGoal}
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label="What are you saving for?"
          placeholder="Two weeks in Japan"
          autoFocus={!goal}
        />
        <FormField
          control={control}
          name="target"
          as={AmountField}
          label="Target"
          currency={form.watch("currency")}
        />
        {!hasSavings && (
          <FormField control={control} name="currency" as={CurrencyField} />
        )}
      </Card>
      <Text variant="caption" className="px-1">
        Twomorrow keeps count. The money stays wherever you keep it.
      </Text>
    </RecordEditor>
  );
}

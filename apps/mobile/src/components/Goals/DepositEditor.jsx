import { AmountField } from "#components/Money/AmountField";
import { RecordEditor } from "#components/Record/RecordEditor";
import { Card } from "#components/ui/Card";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { DateField } from "#components/ui/DateField";
import { FormField } from "#components/ui/FormField";
import { Text } from "#components/ui/Text";
import { useDepositForm } from "#hooks/useDepositForm";
import { useMembers } from "#hooks/useMembers";
import { useLocalDate } from "#hooks/useNow";

export function DepositEditor({ goal, deposit, isWithdrawal }) {
  const today = useLocalDate();
  const { form, submit, deleteDeposit } = useDepositForm({
    goal,
    deposit,
    isWithdrawal,
  });
  const { control } = form;
  const memberOptions = useMembers().map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <RecordEditor
      noun={isWithdrawal ? "withdrawal" : "deposit"}
      form={form}
      submit={submit}
      deleteMessage="We’ll count your savings without it."
      onDelete={deposit && deleteDeposit}
    >
      <Card>
        <Text variant="subheading">{goal.title}</Text>
        <FormField
          control={control}
          name="amount"
          as={AmountField}
          label="Amount"
          currency={goal.currency}
          autoFocus={!deposit}
        />
        <FormField
          control={control}
          name="userId"
          as={ChoiceChips}
          label={isWithdrawal ? "Who took it out?" : "Who put it in?"}
          options={memberOptions}
        />
        <FormField
          control={control}
          name="date"
          as={DateField}
          label="Date"
          max={today}
        />
        <FormField
          control={control}
          name="note"
          label="Note"
          placeholder={isWithdrawal ? "What it went on" : "Where it came from"}
        />
      </Card>
    </RecordEditor>
  );
}

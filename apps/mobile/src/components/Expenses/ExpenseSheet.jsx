import { AmountField } from "#components/Money/AmountField";
import { CurrencyField } from "#components/Money/CurrencyField";
import { RecordSheet } from "#components/Record/RecordSheet";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { FormField } from "#components/ui/FormField";
import { useExpenseForm } from "#hooks/useExpenseForm";
import { useMembers } from "#hooks/useMembers";
import { confirmDeletion } from "../Record/confirmDeletion";

/** `formOptions` go to `useExpenseForm`. */
export function ExpenseSheet({ original, onClose, ...formOptions }) {
  const members = useMembers();
  const { form, saveExpense, deleteExpense } = useExpenseForm({
    ...formOptions,
    original,
    onDone: onClose,
  });
  const { control } = form;

  async function handleDelete() {
    if (await confirmDeletion("expense")) await deleteExpense();
  }

  return (
    <RecordSheet
      noun="expense"
      form={form}
      submit={saveExpense}
      onDelete={original && handleDelete}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="What was it for?"
        placeholder="Dinner, tickets, the taxi home"
      />
      <FormField
        control={control}
        name="amount"
        as={AmountField}
        label="Amount"
        currency={form.watch("currency")}
      />
      <FormField control={control} name="currency" as={CurrencyField} />
      <FormField
        control={control}
        name="payerId"
        as={ChoiceChips}
        label="Who paid?"
        options={members.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </RecordSheet>
  );
}

import { AmountField } from "#components/Money/AmountField";
import { CurrencyField } from "#components/Money/CurrencyField";
import { Button } from "#components/ui/Button";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { ErrorText } from "#components/ui/ErrorText";
import { FormField } from "#components/ui/FormField";
import { Sheet } from "#components/ui/Sheet";
import { useExpenseForm } from "#hooks/useExpenseForm";
import { useMembers } from "#hooks/useMembers";
import { confirmAction, confirmDiscard } from "#utils/confirm";

export function ExpenseSheet({ original, defaultCurrency, onChange, onClose }) {
  const members = useMembers();
  const { form, saveExpense, removeExpense } = useExpenseForm({
    original,
    defaultCurrency,
    onChange,
    onDone: onClose,
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  async function handleRemove() {
    const isConfirmed = await confirmAction({
      title: "Remove this expense?",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (isConfirmed) await removeExpense();
  }

  return (
    <Sheet
      visible
      title={original ? "Edit expense" : "New expense"}
      onClose={handleClose}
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
      <ErrorText>{errors.root?.message}</ErrorText>
      <Button
        label="Save expense"
        loading={isSubmitting}
        onPress={saveExpense}
        className="mt-1"
      />
      {original && (
        <Button
          label="Remove expense"
          variant="danger"
          onPress={handleRemove}
        />
      )}
    </Sheet>
  );
}

import { EXPENSE_LIMIT_MESSAGE, MAX_EXPENSE_COUNT } from "@twomorrow/rules";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { BalanceSummary } from "#components/Expenses/BalanceSummary";
import { ExpenseRow } from "#components/Expenses/ExpenseRow";
import { ExpenseSheet } from "#components/Expenses/ExpenseSheet";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { useDraft } from "#hooks/useDraft";
import { getDefaultCurrency } from "#utils/defaultCurrency";
import { showErrorToast } from "#utils/toasts";

function AddExpenseChip({ draftKey, onPress }) {
  const [draft] = useDraft(draftKey);
  return (
    <Chip
      icon={draft ? PenLine : Plus}
      label={draft ? "Finish expense" : "Add expense"}
      onPress={onPress}
    />
  );
}

/**
 * A new expense is drafted under `draftKey`. `onChange` gets `{ original, expense }`, and
 * `children` follow the balance.
 */
export function ExpensesCard({ memory, draftKey, onChange, children }) {
  const { expenses, settled } = memory;
  const [sheet, setSheet] = useState(null);

  function handleAdd() {
    if (expenses.length < MAX_EXPENSE_COUNT) setSheet({ original: null });
    else showErrorToast(EXPENSE_LIMIT_MESSAGE);
  }

  return (
    <Card>
      <Section
        title="Expenses"
        action={
          !settled && <AddExpenseChip draftKey={draftKey} onPress={handleAdd} />
        }
      >
        {expenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            onPress={
              settled ? undefined : () => setSheet({ original: expense })
            }
          />
        ))}
        {expenses.length > 0 ? (
          <BalanceSummary memory={memory} />
        ) : (
          <Text variant="caption">
            Note who paid for what, and we’ll do the sums.
          </Text>
        )}
        {children}
      </Section>
      {sheet && (
        <ExpenseSheet
          original={sheet.original}
          newDraftKey={draftKey}
          defaultCurrency={expenses.at(-1)?.currency ?? getDefaultCurrency()}
          onChange={onChange}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}

import { EXPENSE_LIMIT_MESSAGE, MAX_EXPENSE_COUNT } from "@twomorrow/rules";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { BalanceSummary } from "#components/Expenses/BalanceSummary";
import { ExpenseRow } from "#components/Expenses/ExpenseRow";
import { ExpenseSheet } from "#components/Expenses/ExpenseSheet";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { getDefaultCurrency } from "#utils/defaultCurrency";
import { showErrorToast } from "#utils/toasts";

/** `onChange` gets `{ original, expense }`. `children` follow the balance. */
export function ExpensesCard({ memory, onChange, children }) {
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
          !settled && (
            <Chip icon={Plus} label="Add expense" onPress={handleAdd} />
          )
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
          defaultCurrency={expenses.at(-1)?.currency ?? getDefaultCurrency()}
          onChange={onChange}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}

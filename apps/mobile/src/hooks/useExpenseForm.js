import { yupResolver } from "@hookform/resolvers/yup";
import {
  expenseFormSchema,
  formatAmountInput,
  parseAmount,
} from "@twomorrow/rules";
import { useState } from "react";
import { useDraftForm } from "#hooks/useDraftForm";
import { useMe } from "#hooks/useMe";
import { createId } from "#utils/createId";
import { setFormError } from "#utils/setFormError";

function buildFormValues({ name, amountCents, currency, payerId }) {
  return {
    name,
    amount: formatAmountInput(amountCents, currency),
    currency,
    payerId,
  };
}

/**
 * Edits `original`, or a new expense, drafted under `newDraftKey`, if it is null.
 * `onChange` gets `{ original, expense }`.
 */
export function useExpenseForm({
  original,
  newDraftKey,
  defaultCurrency,
  onChange,
  onDone,
}) {
  const me = useMe();
  // An editor holds the expense even if storing it failed, so a repeated save must replace it.
  const [id] = useState(() => original?.id ?? createId());
  const draftKey = original ? `expense:${original.id}` : newDraftKey;
  const form = useDraftForm(draftKey, {
    resolver: yupResolver(expenseFormSchema),
    defaultValues: original
      ? buildFormValues(original)
      : { name: "", amount: "", currency: defaultCurrency, payerId: me.id },
  });

  async function submitChange(expense) {
    try {
      await form.submitDraft(onChange({ original, expense }));
      onDone();
    } catch (error) {
      setFormError(form, error);
    }
  }

  function saveValues({ amount, ...fields }) {
    const amountCents = parseAmount(amount, fields.currency);
    return submitChange({ id, ...fields, amountCents });
  }

  return {
    form,
    saveExpense: form.handleSubmit(saveValues),
    deleteExpense: () => submitChange(null),
  };
}

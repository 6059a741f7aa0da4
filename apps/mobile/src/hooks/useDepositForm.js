import { useNavigation } from "@react-navigation/native";
import {
  depositFormSchema,
  formatAmountInput,
  parseAmount,
} from "@twomorrow/rules";
import { useGoalWrites } from "#hooks/useGoalWrites";
import { useMe } from "#hooks/useMe";
import { useLocalDate } from "#hooks/useNow";
import { useRecordForm } from "#hooks/useRecordForm";
import { setFormError } from "#utils/setFormError";

/** Edits `deposit`, or creates one. The amount is typed without a sign, also for a withdrawal. */
export function useDepositForm({ goal, deposit, isWithdrawal }) {
  const navigation = useNavigation();
  const writes = useGoalWrites();
  const { currency } = goal;

  function buildInput({ amount, ...values }) {
    if (amount === undefined) return values;
    return {
      ...values,
      cents: parseAmount(amount, currency) * (isWithdrawal ? -1 : 1),
    };
  }

  const { form, submit } = useRecordForm({
    kind: `${isWithdrawal ? "withdrawal" : "deposit"}:${goal.id}`,
    record: deposit && {
      ...deposit,
      amount: formatAmountInput(Math.abs(deposit.cents), currency),
    },
    emptyValues: {
      amount: "",
      currency,
      userId: useMe().id,
      date: useLocalDate(),
      note: "",
    },
    schema: depositFormSchema,
    writes: {
      createRecord: (values) => writes.createDeposit(goal, buildInput(values)),
      updateRecord: (_record, changes) =>
        writes.updateDeposit(goal, deposit, buildInput(changes)),
    },
    onSaved: () => navigation.goBack(),
  });

  async function deleteDeposit() {
    try {
      await writes.deleteDeposit(goal, deposit);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setFormError(form, error);
    }
  }

  return { form, submit, deleteDeposit };
}

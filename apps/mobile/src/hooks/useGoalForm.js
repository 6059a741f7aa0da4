import { useNavigation } from "@react-navigation/native";
import {
  formatAmountInput,
  goalFormSchema,
  parseAmount,
} from "@twomorrow/rules";
import { useGoalWrites } from "#hooks/useGoalWrites";
import { useRecordForm } from "#hooks/useRecordForm";
import { getDefaultCurrency } from "#utils/defaultCurrency";
import { pickChangedValues } from "#utils/pickChangedValues";

function buildGoalInput({ target, ...values }) {
  return { ...values, targetCents: parseAmount(target, values.currency) };
}

// A target means nothing without its currency, so the two change together.
function pickGoalChanges(form, values) {
  const { target, currency, ...changes } = pickChangedValues(form, values);
  if (!target && !currency) return changes;
  return buildGoalInput({
    ...changes,
    target: values.target,
    currency: values.currency,
  });
}

export function useGoalForm(goal) {
  const navigation = useNavigation();
  const writes = useGoalWrites();
  const { form, submit } = useRecordForm({
    kind: "goal",
    record: goal && {
      ...goal,
      target: formatAmountInput(goal.targetCents, goal.currency),
    },
    emptyValues: { title: "", target: "", currency: getDefaultCurrency() },
    schema: goalFormSchema,
    writes: {
      ...writes,
      createRecord: (values) => writes.createRecord(buildGoalInput(values)),
    },
    pickChanges: pickGoalChanges,
    onSaved: () => navigation.goBack(),
  });

  function deleteGoal() {
    navigation.popToTop();
    return writes.deleteRecord(goal);
  }

  return { form, submit, deleteGoal };
}

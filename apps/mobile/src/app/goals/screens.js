import DepositEditorScreen from "#app/goals/DepositEditorScreen";
import GoalEditorScreen from "#app/goals/GoalEditorScreen";
import GoalScreen from "#app/goals/GoalScreen";

export const screens = [
  { name: "Goal", component: GoalScreen },
  { name: "GoalEditor", component: GoalEditorScreen },
  { name: "DepositEditor", component: DepositEditorScreen },
];

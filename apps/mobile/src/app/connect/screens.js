import ExtrasScreen from "#app/connect/ExtrasScreen";
import QuizHistoryScreen from "#app/connect/QuizHistoryScreen";
import QuizResultScreen from "#app/connect/QuizResultScreen";
import QuizScreen from "#app/connect/QuizScreen";
import QuizStatementsScreen from "#app/connect/QuizStatementsScreen";
import RoundHistoryScreen from "#app/connect/RoundHistoryScreen";

export const screens = [
  { name: "RoundHistory", component: RoundHistoryScreen },
  { name: "Quiz", component: QuizScreen },
  { name: "QuizStatements", component: QuizStatementsScreen },
  { name: "QuizHistory", component: QuizHistoryScreen },
  { name: "QuizResult", component: QuizResultScreen },
  { name: "Extras", component: ExtrasScreen },
];

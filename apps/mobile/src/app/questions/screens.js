import AvoidedTopicsScreen from "#app/questions/AvoidedTopicsScreen";
import DayScreen from "#app/questions/DayScreen";
import FlagsScreen from "#app/questions/FlagsScreen";
import OwnQuestionsScreen from "#app/questions/OwnQuestionsScreen";
import PastQuestionsScreen from "#app/questions/PastQuestionsScreen";

export const screens = [
  { name: "PastQuestions", component: PastQuestionsScreen },
  { name: "Day", component: DayScreen },
  { name: "OwnQuestions", component: OwnQuestionsScreen },
  { name: "AvoidedTopics", component: AvoidedTopicsScreen },
  { name: "Flags", component: FlagsScreen },
];

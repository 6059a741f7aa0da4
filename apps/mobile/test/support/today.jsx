import { fireEvent, screen } from "@testing-library/react-native";
import TodayScreen from "#app/today/TodayScreen";
import { renderWithApp } from "./render";

export const ANSWER_ROUTE = "PUT /days/day-1/answer";
export const OTHER_QUESTION = { id: "question-2", text: "Which song?" };
export const OPEN_TODAY = {
  id: "day-1",
  date: "2027-01-15",
  question: { id: "question-1", text: "Which ten minutes?" },
  secretText: "Ask what happened next.",
  state: "open",
  myAnswer: null,
  partnerAnswered: false,
  partnerAnswer: null,
  streak: 2,
  harmony: 64,
  meetAt: null,
  partnerUtcOffsetMinutes: null,
  previousDay: null,
  photos: { date: "2027-01-15", mine: null, partner: null },
  nudge: null,
};
export const WAITING_FIELDS = { state: "half", myAnswer: { text: "Coffee" } };
export const UNLOCKED_FIELDS = {
  ...WAITING_FIELDS,
  state: "unlocked",
  partnerAnswered: true,
  partnerAnswer: { text: "The ferry" },
};

/** Renders Today with `fields` changed. `updateToday(fields)` changes it as the server would. */
export async function renderToday(fields, options = {}) {
  let today = { ...OPEN_TODAY, ...fields };
  const app = await renderWithApp(TodayScreen, {
    ...options,
    routes: {
      "GET /today": () => today,
      [ANSWER_ROUTE]({ body }) {
        today = { ...today, state: "half", myAnswer: { text: body.text } };
        return today;
      },
      ...options.routes,
    },
  });
  await screen.findByText(today.question.text);

  function updateToday(changedFields) {
    today = { ...today, ...changedFields };
    return app.emitEvent({ type: "changed", resources: ["today"] });
  }

  return { ...app, updateToday };
}

export function typeAnswer(text) {
  fireEvent.changeText(screen.getByLabelText("Your answer"), text);
}

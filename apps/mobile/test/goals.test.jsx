import { fireEvent, screen } from "@testing-library/react-native";
import { screens } from "../src/app/goals/screens";
import GoalScreen from "#app/goals/GoalScreen";
import { applyGoalWrite, computeGoalSums } from "#utils/goalWrites";
import { ME } from "./support/fixtures";
import { renderWithApp } from "./support/render";

const GOAL = {
  id: "00000000-0000-4000-8000-000000000001",
  title: "Kyoto",
  currency: "JPY",
  targetCents: 10_000,
  savedCents: 3000,
  savedCentsByUser: { [ME.id]: 3000 },
  reached: false,
};

async function submitAmountOffline(action, amount) {
  const { setOnline } = await renderWithApp(GoalScreen, {
    screens,
    params: { id: GOAL.id },
    routes: {
      "GET /goals": { goals: [GOAL], nextCursor: null },
      [`GET /goals/${GOAL.id}/deposits`]: { deposits: [], nextCursor: null },
    },
  });
  fireEvent.press(await screen.findByRole("button", { name: action }));
  await setOnline(false);
  fireEvent.changeText(await screen.findByLabelText("Amount"), amount);
  fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
}

test("a deposit made offline counts at once", async () => {
  await submitAmountOffline("Add money", "2500");

  expect(await screen.findByText("¥4,500 to go")).toBeOnTheScreen();
});

test("a withdrawal of more than the total is refused without the network", async () => {
  await submitAmountOffline("Take out", "3001");

  expect(
    await screen.findByText("That would take out ¥1 more than you’ve saved."),
  ).toBeOnTheScreen();
});

test("a deposit that the server has already counted is not counted again", () => {
  const goalChanges = computeGoalSums(GOAL, null, {
    userId: ME.id,
    cents: 500,
  });
  const write = { kind: "deposit", recordKey: GOAL.id, meta: { goalChanges } };

  expect(applyGoalWrite([{ ...GOAL, savedCents: 3500 }], write)).toMatchObject([
    { savedCents: 3500 },
  ]);
});

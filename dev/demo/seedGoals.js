import { addDays } from "@twomorrow/rules";

// Each deposit is [daysAgo, person, cents, note].
const GOALS = [
  {
    title: "A proper coffee machine",
    targetCents: 42_000,
    deposits: [
      [38, "theo", 20_000, ""],
      [24, "maya", 22_000, "No more instant"],
    ],
  },
  {
    title: "Rainy-day fund",
    targetCents: 300_000,
    deposits: [
      [35, "maya", 50_000, ""],
      [35, "theo", 50_000, ""],
      [12, "theo", -18_500, "The boiler, again"],
    ],
  },
  {
    title: "Two weeks in Japan",
    targetCents: 480_000,
    deposits: [
      [40, "maya", 120_000, "What we had so far"],
      [31, "theo", 90_000, ""],
      [17, "theo", 34_000, "Sold the old bike"],
      [3, "maya", 45_000, "The mural job"],
    ],
  },
];

export async function seedGoals(context) {
  const { maya, theo, date } = context;
  if (context.daysAgo !== 0) return;
  for (const { deposits, ...goal } of GOALS) {
    const { id } = await maya.post("/goals", { ...goal, currency: "EUR" });
    for (const [daysAgo, person, cents, note] of deposits) {
      await context[person].post(`/goals/${id}/deposits`, {
        cents,
        note,
        date: addDays(date, -daysAgo),
      });
    }
    for (const user of [maya, theo]) await user.put(`/goals/${id}/celebrated`);
  }
}

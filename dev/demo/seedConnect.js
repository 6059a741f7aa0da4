import { playRound, takeQuiz } from "./games.js";

const QUIZ_DAYS_AGO = 30;
const ROUND_INTERVAL_DAY_COUNT = 2;

// Maya's and Theo's taps, repeated in this order.
const ROUND_RESPONSES = [
  [true, true],
  [false, false],
  [true, false],
  [true, true],
  [true, true],
  [false, true],
  [true, true],
];

const MAYA_LEVELS = {
  togetherness: [5, 4, 4, 3, 5],
  openness: [5, 5, 4, 4, 4],
  adventure: [5, 4, 4, 4, 5],
  directness: [4, 3, 3, 2, 4],
  romance: [4, 3, 5, 4, 3],
  planning: [5, 4, 5, 4, 4],
};

const THEO_LEVELS = {
  togetherness: [5, 3, 4, 3, 4],
  openness: [3, 4, 2, 4, 3],
  adventure: [5, 5, 4, 5, 4],
  directness: [3, 2, 3, 3, 4],
  romance: [4, 3, 3, 5, 3],
  planning: [2, 1, 4, 2, 2],
};

// The demo opens on Today, not on a queue of old celebrations.
async function dismissCelebrations(user) {
  const { stickers } = await user.get("/stickers");
  for (const { code } of stickers.filter((sticker) => sticker.earnedOn)) {
    await user.put(`/stickers/${code}/seen`);
  }
}

export async function seedConnect({ maya, theo, daysAgo }) {
  if (daysAgo % ROUND_INTERVAL_DAY_COUNT === 0) {
    const [mayaResponse, theoResponse] =
      ROUND_RESPONSES[daysAgo % ROUND_RESPONSES.length];
    await playRound([maya, mayaResponse], [theo, theoResponse]);
  }
  if (daysAgo === QUIZ_DAYS_AGO) {
    await takeQuiz(maya, MAYA_LEVELS);
    await takeQuiz(theo, THEO_LEVELS);
  }
  if (daysAgo === 0) {
    const round = await theo.get("/rounds/current");
    await theo.put(`/rounds/${round.id}/response`, { response: true });
    await dismissCelebrations(maya);
    await dismissCelebrations(theo);
  }
}

import { readFileSync } from "node:fs";
import { addDays } from "@twomorrow/rules";
import { issueQuestion } from "@twomorrow/server/api/days/issueDays";
import { QUESTIONS_BY_ID } from "@twomorrow/server/api/questions/questionBank";
import { getInstantAt } from "@twomorrow/server/utils/timeZones";

const COUNTDOWN_DAY_COUNT = 12;
const FLAG_DAYS_AGO = 20;

// One entry for each past day, oldest first. Maya misses one, which she can still answer.
const SCRIPTED_DAYS = JSON.parse(
  readFileSync(new URL("./answers.json", import.meta.url), "utf8"),
);

async function answerDay({ maya, theo }, day, script) {
  const { mayaAnswer, theoAnswer, reaction, mayaReply } = script;
  const dayPath = `/days/${day.id}`;
  await theo.put(`${dayPath}/answer`, { text: theoAnswer });
  if (mayaAnswer) await maya.put(`${dayPath}/answer`, { text: mayaAnswer });
  if (reaction) await theo.put(`${dayPath}/reaction`, { reaction });
  if (mayaReply) await maya.put(`${dayPath}/reply`, { text: mayaReply });
}

async function seedPastDay({ maya, theo, daysAgo, date, db }) {
  const { couple } = await maya.get("/me");
  const day = await maya.get("/today");
  if (daysAgo === FLAG_DAYS_AGO) {
    await maya.post("/flags", {
      questionId: day.question.id,
      reason: "not_for_us",
    });
  }
  // The picker is random, so the day gets the question that its scripted answers are for.
  const script = SCRIPTED_DAYS.at(-daysAgo);
  const question = QUESTIONS_BY_ID.get(script.questionId);
  await issueQuestion(db, couple, question, { date, signals: [] });
  await answerDay({ maya, theo }, day, script);
}

async function seedToday({ maya, theo, date }) {
  const { tz } = await maya.get("/me");
  await maya.put("/countdown", {
    meetAt: getInstantAt(addDays(date, COUNTDOWN_DAY_COUNT), "18:30", tz),
  });
  await maya.patch("/preferences", { avoidedTopics: ["exes"] });
  await theo.patch("/preferences", { sensitiveOptIn: true });
  await theo.post("/questions", {
    text: "What were you really thinking when I got us lost in Siena?",
  });
}

export function seedQuestions(demoDay) {
  return demoDay.daysAgo > 0 ? seedPastDay(demoDay) : seedToday(demoDay);
}

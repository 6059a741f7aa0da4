import { addDays } from "@twomorrow/rules";

function buildEvent(title, date, [startTime, endTime], fields) {
  return {
    title,
    start: `${date}T${startTime}`,
    end: `${date}T${endTime}`,
    ...fields,
  };
}

async function seedRoutines({ maya, theo, date }) {
  const routines = [
    [maya, "Studio", ["09:00", "17:30"], "BYDAY=MO,TU,WE,TH"],
    [theo, "Work", ["08:30", "17:00"], "BYDAY=MO,TU,WE,TH,FR"],
    [maya, "Choir", ["19:30", "21:30"], "BYDAY=TU"],
    [theo, "Five-a-side", ["19:00", "20:30"], "INTERVAL=2;BYDAY=TH"],
    [null, "Market and pancakes", ["09:30", "12:00"], "BYDAY=SA"],
  ];
  for (const [owner, title, times, pattern] of routines) {
    const fields = { ownerId: owner?.id, rrule: `FREQ=WEEKLY;${pattern}` };
    await (owner ?? maya).post(
      "/events",
      buildEvent(title, date, times, fields),
    );
  }
}

async function seedPlans({ maya, theo, date }) {
  await maya.post(
    "/events",
    buildEvent(
      "Dinner at Priya and Jon’s",
      addDays(date, 2),
      ["19:30", "23:00"],
      { note: "We said we’d bring dessert." },
    ),
  );
  await theo.post(
    "/events",
    buildEvent("Dentist", addDays(date, 5), ["17:30", "18:15"], {
      ownerId: theo.id,
    }),
  );
  const anniversary = addDays(date, 11);
  await theo.post("/events", {
    title: "The day we met",
    start: anniversary,
    end: anniversary,
    rrule: "FREQ=YEARLY",
    busy: false,
  });
}

export async function seedCalendar(context) {
  if (context.daysAgo === 40) await seedRoutines(context);
  if (context.daysAgo === 0) await seedPlans(context);
}

const WISHES_BY_DAYS_AGO = {
  39: {
    owner: "maya",
    title: "Breakfast in bed, phones in the other room",
    fulfilled: true,
  },
  33: {
    owner: "theo",
    title: "A stovetop coffee pot that doesn’t leak",
    fulfilled: true,
  },
  27: {
    owner: "maya",
    title: "The green wool scarf",
    note: "Moss, not mint. The long one.",
    url: "knitwear.example/scarves/moss",
  },
  16: {
    owner: "theo",
    title: "Two seats at the Friday jazz night",
    note: "Close enough to see the drummer’s hands.",
    url: "jazzclub.example/fridays",
  },
  11: { owner: "maya", title: "A lemon tree for the back step" },
  7: { owner: "theo", title: "Your grandmother’s ragù recipe, written down" },
  2: {
    owner: "maya",
    title: "A pottery class, together",
    note: "I want one lopsided bowl that we both made.",
    url: "claystudio.example/beginners",
  },
};

export async function seedWishes({ daysAgo, ...clients }) {
  if (!WISHES_BY_DAYS_AGO[daysAgo]) return;
  const { owner, ...wish } = WISHES_BY_DAYS_AGO[daysAgo];
  await clients[owner].post("/wishes", wish);
}

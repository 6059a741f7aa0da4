/** A sticker is earned when the couple's count of `metric` reaches `target`. */
export const STICKERS = [
  { code: "streak_7", metric: "streak", target: 7 },
  { code: "streak_30", metric: "streak", target: 30 },
  { code: "streak_100", metric: "streak", target: 100 },
  { code: "first_trip", metric: "trips", target: 1 },
  { code: "memories_10", metric: "memories", target: 10 },
];

import { DEFAULT_AVATAR } from "@twomorrow/rules";

export const NOW = new Date("2027-01-15T12:00:00Z");

export const PARTNER = {
  id: "00000000-0000-4000-8000-00000000000b",
  name: "Sam",
  avatar: DEFAULT_AVATAR,
  tz: "UTC",
};

export const COUPLE = {
  id: "00000000-0000-4000-8000-00000000000c",
  pairedOn: "2026-12-01",
  premium: false,
  premiumUntil: null,
  premiumBuyerId: null,
  partner: PARTNER,
};

export const ME = {
  id: "00000000-0000-4000-8000-00000000000a",
  email: "alex@example.com",
  name: "Alex",
  birthDate: "1994-05-20",
  tz: "UTC",
  avatar: DEFAULT_AVATAR,
  pushToken: null,
  reminderTime: null,
  coupleId: COUPLE.id,
  couple: COUPLE,
  formerCouples: [],
};

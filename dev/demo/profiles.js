export const DEMO_PROFILES = {
  maya: {
    email: "maya@example.com",
    name: "Maya",
    birthDate: "1994-04-18",
    avatar: {
      skinTone: "light",
      hairStyle: "long",
      hairColor: "chestnut",
      top: "rollneck",
      topColor: "magenta",
    },
  },
  theo: {
    email: "theo@example.com",
    name: "Theo",
    birthDate: "1992-09-03",
    avatar: {
      skinTone: "bronze",
      hairStyle: "curls",
      hairColor: "black",
      top: "hoodie",
      topColor: "violet",
    },
  },
};

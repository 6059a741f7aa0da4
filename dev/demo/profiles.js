export const DEMO_PROFILES = {
  maya: { email: "maya@example.com", name: "Maya", birthDate: "1994-04-18" },
  theo: { email: "theo@example.com", name: "Theo", birthDate: "1992-09-03" },
};

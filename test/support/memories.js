import { uploadSmallPicture } from "./media.js";

export function createMemory(user, fields = {}) {
  return user.post("/memories", {
    title: "The long way to the lake",
    date: "2027-03-06",
    ...fields,
  });
}

/** Uploads and attaches `count` small photos, and returns `{ id, mediaKey }` for each. */
export async function attachPhotos(user, memory, count = 1) {
  const attachments = [];
  for (let seed = 0; seed < count; seed += 1) {
    const mediaKey = await uploadSmallPicture(user, seed);
    const path = `/memories/${memory.id}/attachments`;
    const { id } = await user.post(path, { mediaKey });
    attachments.push({ id, mediaKey });
  }
  return attachments;
}

export function buildExpense(payer, amountCents, fields = {}) {
  return {
    name: "Dinner",
    amountCents,
    currency: "EUR",
    payerId: payer.id,
    ...fields,
  };
}

export function addExpense(payer, memory, amountCents, fields) {
  const expense = buildExpense(payer, amountCents, fields);
  return payer.post(`/memories/${memory.id}/expenses`, expense);
}

export async function settleMemory(user, { id }) {
  const { expensesVersion } = await user.get(`/memories/${id}`);
  await user.put(`/memories/${id}/settlement`, { expensesVersion });
}

export async function listMemoryTitles(user, params = {}) {
  const { memories } = await user.get(
    `/memories?${new URLSearchParams(params)}`,
  );
  return memories.map(({ title }) => title);
}

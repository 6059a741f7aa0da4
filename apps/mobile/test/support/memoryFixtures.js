import { createId } from "#utils/createId";
import { EMPTY_MEMORY } from "#utils/memories/overlay";
import { ME, NOW } from "./fixtures";

export function buildMemory(fields) {
  return {
    ...EMPTY_MEMORY,
    id: createId(),
    createdAt: NOW.toISOString(),
    date: "2027-01-02",
    title: "The lake",
    expensesVersion: 0,
    ...fields,
  };
}

export function buildAttachments(count) {
  return Array.from({ length: count }, () => {
    const id = createId();
    const url = `https://server.test/media/${id}`;
    const media = { mediaKey: id, kind: "photo", url, thumbnailUrl: url };
    return { id, kind: "photo", media };
  });
}

export function buildExpense(fields) {
  return {
    id: createId(),
    name: "Car hire",
    amountCents: 8000,
    currency: "EUR",
    payerId: ME.id,
    ...fields,
  };
}

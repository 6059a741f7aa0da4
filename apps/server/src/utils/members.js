import { createInputError } from "#utils/errors";

/** Pairing needs a birth date but no name, so `name` can be null. */
export function getDisplayName(name) {
  return name ?? "Someone";
}

/** Refuses a `userId`, given as the input `field`, that is set but names neither partner. */
export function assertCoupleMember({ user, partner }, userId, field) {
  if (userId && userId !== user.id && userId !== partner.id) {
    throw createInputError("Choose one of the two of you.", field);
  }
}

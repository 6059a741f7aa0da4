import { createInputError } from "#utils/errors";

/** Refuses a `userId`, given as the input `field`, that is set but names neither partner. */
export function assertCoupleMember({ user, partner }, userId, field) {
  if (userId && userId !== user.id && userId !== partner.id) {
    throw createInputError("Choose one of the two of you.", field);
  }
}

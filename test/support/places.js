import { expect } from "@playwright/test";
import { pressButton } from "./buttons.js";

/** Opens a place sheet with the button `buttonName`, types `text` and returns the sheet. */
export async function searchPlace(page, buttonName, text) {
  await pressButton(page, buttonName, { exact: true });
  const searchField = page.getByRole("textbox", { name: "Search for a place" });
  // The field takes focus once the sheet has stopped moving.
  await expect(searchField).toBeFocused();
  await searchField.fill(text);
  return page.getByRole("dialog");
}

export async function choosePlace(page, buttonName, townName) {
  const sheet = await searchPlace(page, buttonName, townName);
  await sheet.getByText(townName, { exact: true }).first().click();
  await sheet.waitFor({ state: "hidden" });
}

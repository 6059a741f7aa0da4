import { fireEvent, screen } from "@testing-library/react-native";
import UsScreen from "#app/us/UsScreen";
import { screens } from "../src/app/wishes/screens";
import { PARTNER } from "./support/fixtures";
import { pressButton, pressControl } from "./support/press";
import { renderWithApp } from "./support/render";

// FlatList renders further batches on a timer, which must not fire outside act().
jest.useFakeTimers();

const PARTNER_WISH = {
  id: "wish",
  ownerId: PARTNER.id,
  title: "The green scarf",
  fulfilled: false,
};

async function renderUs() {
  const app = await renderWithApp(UsScreen, {
    screens,
    routes: {
      "GET /todos": { todos: [], nextCursor: null },
      "GET /wishes": { wishes: [PARTNER_WISH], nextCursor: null },
    },
  });
  await screen.findByText("One list for you both");
  return app;
}

async function openPartnerWishlist() {
  await pressControl("tab", "Wishlists");
  await pressControl("radio", "Sam’s");
}

test("a wishlist that was never opened is available offline", async () => {
  const { setOnline } = await renderUs();
  await setOnline(false);

  await openPartnerWishlist();

  expect(await screen.findByText(PARTNER_WISH.title)).toBeOnTheScreen();
});

test("a wish added from the partner's list is shown on one's own", async () => {
  const { setOnline } = await renderUs();
  await setOnline(false);
  await openPartnerWishlist();

  await pressButton("New wish");
  fireEvent.changeText(await screen.findByLabelText("Wish"), "A kite");
  await pressButton("Save wish");

  expect(await screen.findByLabelText("Edit A kite")).toBeOnTheScreen();
});

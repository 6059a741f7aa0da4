import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import PairingScreen from "#app/pairing/PairingScreen";
import { createErrorResponse } from "./support/apiStub";
import { COUPLE, ME } from "./support/fixtures";
import { pressText } from "./support/press";
import { renderWithApp } from "./support/render";

jest.mock("expo-linking", () => ({
  addEventListener: () => ({ remove() {} }),
  clearInitialURL: jest.fn(),
  createURL: (path, { queryParams }) =>
    `twomorrow://${path}?${new URLSearchParams(queryParams)}`,
  getLinkingURL: jest.fn(),
  openURL: jest.fn(),
}));

const INVITE = { code: "K7MP4Q", expiresAt: "2027-01-17T12:00:00Z" };

function renderPairing({ invite = INVITE, formerCouples = [], routes } = {}) {
  let currentInvite = invite;
  return renderWithApp(PairingScreen, {
    me: { ...ME, coupleId: null, couple: null, formerCouples },
    routes: {
      "GET /couple/invite": () => currentInvite,
      "POST /couple/invite": () => {
        currentInvite = { ...INVITE, code: "NEW346" };
        return currentInvite;
      },
      ...routes,
    },
  });
}

test("a first visit creates exactly one invite", async () => {
  const { api } = await renderPairing({
    invite: { code: null, expiresAt: null },
  });

  await screen.findByText("NEW346");

  expect(api.listRequests("POST /couple/invite")).toHaveLength(1);
});

test("a later visit keeps the code that may already be shared", async () => {
  const { api } = await renderPairing();

  await screen.findByText(INVITE.code);

  expect(api.listRequests("POST /couple/invite")).toEqual([]);
});

test("renewing replaces the code after a confirmation", async () => {
  await renderPairing();

  await pressText("New code");
  await pressText("Get a new code");

  expect(await screen.findByText("NEW346")).toBeOnTheScreen();
});

test("an expired code is not offered for sharing", async () => {
  await renderPairing({
    invite: { ...INVITE, expiresAt: "2027-01-15T11:59:00Z" },
  });

  await screen.findByText("Time for a new code");

  expect(screen.queryByText("Share invite")).toBeNull();
});

test("the shared invite holds a link with the code", async () => {
  const { services } = await renderPairing();

  await pressText("Share invite");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("twomorrow://join?invite=K7MP4Q"),
  );
});

test("an invite link joins only after the confirmation", async () => {
  Linking.getLinkingURL.mockReturnValueOnce("twomorrow://join?invite=acd-346");
  const { api } = await renderPairing({
    routes: { "POST /couple/join": { coupleId: COUPLE.id } },
  });
  await screen.findByText("Join with code ACD346?");
  expect(api.listRequests("POST /couple/join")).toEqual([]);

  await pressText("Join");

  await waitFor(() =>
    expect(api.listRequests("POST /couple/join")).toMatchObject([
      { body: { code: "ACD346" } },
    ]),
  );
});

test("a malformed invite link is ignored", async () => {
  Linking.getLinkingURL.mockReturnValueOnce("twomorrow://join?invite=%E0%A4");

  await renderPairing();

  expect(await screen.findByText(INVITE.code)).toBeOnTheScreen();
});

test("a refused code stays in the field beside the reason", async () => {
  const refusal = {
    error: "own_code",
    message: "That’s your own code.",
    field: "code",
  };
  await renderPairing({
    routes: { "POST /couple/join": createErrorResponse(400, refusal) },
  });
  await pressText("Enter theirs");

  fireEvent.changeText(screen.getByLabelText("Your partner’s code"), "k7m p4q");
  await pressText("Pair up");

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("k7m p4q")).toBeOnTheScreen();
});

test("a former couple’s export opens its download link", async () => {
  await renderPairing({
    formerCouples: [
      { id: COUPLE.id, partnerName: "Sam", deletesAt: "2027-02-10T12:00:00Z" },
    ],
    routes: {
      "POST /export": ({ body }) => ({
        url: `https://example.com/${body.coupleId}.zip`,
      }),
    },
  });

  await pressText("Export what I added");

  await screen.findByText(/Your download has opened/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    `https://example.com/${COUPLE.id}.zip`,
  );
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Button } from "#components/ui/Button";
import { Text } from "#components/ui/Text";
import { TextField } from "#components/ui/TextField";
import { DeviceSync } from "#components/App/DeviceSync";
import { ErrorBoundary } from "#components/App/ErrorBoundary";
import { useDraft } from "#hooks/useDraft";
import { useMe } from "#hooks/useMe";
import { useSignOut } from "#hooks/useSignOut";
import { useToday } from "#hooks/useToday";
import { confirmAction } from "#utils/confirm";
import { readSession } from "#utils/storedSession";
import { createErrorResponse, NO_RESPONSE } from "./support/apiStub";
import { setAppState } from "./support/appState";
import { ME, NOW, PARTNER } from "./support/fixtures";
import { renderWithApp } from "./support/render";

const reportError = jest.fn();
const clearDiskCache = jest.spyOn(Image, "clearDiskCache");

function PairedScreen() {
  const { data: today } = useToday();
  const [draft, setDraft] = useDraft("answer", "");
  const { signOut, forgetAccount } = useSignOut();
  return (
    <>
      <Text>{today?.question.text}</Text>
      <TextField label="Answer" value={draft} onChange={setDraft} />
      <Button label="Sign out" onPress={signOut} />
      <Button label="Forget account" onPress={forgetAccount} />
    </>
  );
}

function SessionScreen() {
  const me = useMe();
  return (
    <ErrorBoundary onError={reportError}>
      <DeviceSync />
      {me?.couple ? (
        <PairedScreen />
      ) : (
        <Text>{me ? "Unpaired" : "Signed out"}</Text>
      )}
    </ErrorBoundary>
  );
}

async function renderWithDraft(todayFields) {
  const app = await renderWithApp(SessionScreen, {
    routes: {
      "GET /today": { question: { text: "Our question" }, ...todayFields },
    },
  });
  await screen.findByText("Our question");
  fireEvent.changeText(screen.getByLabelText("Answer"), "My draft");

  async function readStorage() {
    const { storage } = app.services;
    const keys = await storage.getAllKeys();
    return (await Promise.all(keys.map(storage.getItem))).join();
  }

  function respondToToday(result) {
    app.api.routes["GET /today"] = result;
    return app.emitEvent({ type: "changed", resources: ["today"] });
  }

  return { ...app, readStorage, respondToToday };
}

async function signOutAndIn({ services }, me) {
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await screen.findByText("Signed out");
  screen.unmount();
  await renderWithApp(SessionScreen, { me, services });
}

test("a 401 signs out and clears the token, the caches and the widget", async () => {
  const app = await renderWithDraft();
  await waitFor(async () =>
    expect(await app.readStorage()).toContain("Our question"),
  );
  await app.respondToToday(createErrorResponse(401));
  await screen.findByText("Signed out");
  expect(await readSession(app.services.secureStorage)).toBeNull();
  expect(await app.readStorage()).toBe('"My draft"');
  expect(clearDiskCache).toHaveBeenCalled();
  expect(app.services.widget.clear).toHaveBeenCalled();
});

test("a 403 keeps the session and clears the couple's caches and the widget", async () => {
  const app = await renderWithDraft();
  await waitFor(async () =>
    expect(await app.readStorage()).toContain("Our question"),
  );
  app.api.routes["GET /me"] = { ...ME, coupleId: null, couple: null };
  await app.respondToToday(
    createErrorResponse(403, { error: "not_in_couple" }),
  );
  await screen.findByText("Unpaired");
  await waitFor(async () =>
    expect(await app.readStorage()).not.toContain("Our question"),
  );
  expect(clearDiskCache).toHaveBeenCalled();
  expect(app.services.widget.clear).toHaveBeenCalled();
});

test("a 401 closes a dialog that shows the couple's content", async () => {
  const app = await renderWithDraft();
  await act(async () => {
    confirmAction({ title: "Sam owes you €30.00", confirmLabel: "Settled" });
  });
  await app.respondToToday(createErrorResponse(401));
  await screen.findByText("Signed out");
  expect(screen.queryByText("Sam owes you €30.00")).toBeNull();
});

test("a draft is back after its author signs in again", async () => {
  await signOutAndIn(await renderWithDraft(), ME);
  expect(screen.getByLabelText("Answer")).toHaveDisplayValue("My draft");
});

test("a draft is hidden from another account", async () => {
  await signOutAndIn(await renderWithDraft(), { ...ME, id: PARTNER.id });
  expect(screen.getByLabelText("Answer")).toHaveDisplayValue("");
});

test("forgetting a deleted account leaves nothing on the phone", async () => {
  const { services, readStorage } = await renderWithDraft();
  const name = `${ME.id}.photo.jpg`;
  services.files.listNames.mockResolvedValue([name]);
  fireEvent.press(screen.getByRole("button", { name: "Forget account" }));
  await waitFor(() =>
    expect(services.files.remove).toHaveBeenCalledWith({ name }),
  );
  expect(await readStorage()).toBe("");
});

test("a second launch draws Today without any response", async () => {
  const app = await renderWithDraft();
  await waitFor(async () =>
    expect(await app.readStorage()).toContain("Our question"),
  );
  Object.assign(app.api.routes, {
    "GET /me": NO_RESPONSE,
    "GET /today": NO_RESPONSE,
  });
  await app.restart();
  expect(screen.getByText("Our question")).toBeOnTheScreen();
});

test("a new time zone is reported on returning to the foreground", async () => {
  const { api, services } = await renderWithDraft();
  await setAppState("background");
  services.clock.getTimeZone = () => "Asia/Tokyo";
  await setAppState("active");
  expect(api.listRequests("PATCH /me")).toMatchObject([
    { body: { tz: "Asia/Tokyo" } },
  ]);
});

test("an open app fetches the next question at the rollover", async () => {
  const { api } = await renderWithDraft({ rolloverAt: NOW.toISOString() });
  api.routes["GET /today"] = { question: { text: "The next question" } };
  expect(await screen.findByText("The next question")).toBeOnTheScreen();
});

test("the error screen reports a crash and recovers with the draft", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const app = await renderWithDraft();
  await app.respondToToday({ question: null });
  const restartButton = await screen.findByRole("button", {
    name: "Back to Twomorrow",
  });
  app.api.routes["GET /today"] = { question: { text: "Our question" } };
  fireEvent.press(restartButton);
  await screen.findByText("Our question");
  expect(screen.getByLabelText("Answer")).toHaveDisplayValue("My draft");
  expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));
  consoleError.mockRestore();
});

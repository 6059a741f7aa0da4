import { onlineManager } from "@tanstack/react-query";
import { HOUR_MS } from "@twomorrow/rules";
import { createErrorResponse, NO_RESPONSE } from "../support/apiStub";
import {
  advanceTime,
  buildWrite,
  createDeferred,
  startDataLayer,
} from "../support/dataLayer";
import { ME } from "../support/fixtures";
import { stallAfterNextWrite } from "../support/storageFaults";

const SERVER_FAULT = createErrorResponse(500);

test("a write made offline is sent after a restart and a reconnect", async () => {
  onlineManager.setOnline(false);
  const phone = await startDataLayer({ routes: { "DELETE /notes/a": {} } });
  await phone.outbox.enqueue(buildWrite("DELETE", "a"));
  const restartedPhone = await phone.restart();
  onlineManager.setOnline(true);
  await advanceTime();
  expect(restartedPhone.listRequests("DELETE /notes/a")).toHaveLength(1);
  expect(restartedPhone.listEntries()).toEqual([]);
});

test("a write that cannot be stored fails and is not sent", async () => {
  const phone = await startDataLayer();
  phone.services.storage.setItem = () => Promise.reject(new Error("Disk full"));
  await phone.outbox.enqueue(buildWrite("POST", "a"));
  await advanceTime();
  expect(phone.listEntries()).toMatchObject([
    { status: "failed", error: { code: "storage_full" } },
  ]);
  expect(phone.listRequests()).toEqual([]);
});

test("a batch that cannot be stored whole leaves no write", async () => {
  const phone = await startDataLayer();
  const { storage } = phone.services;
  storage.multiSet = async ([firstPair]) => {
    await storage.setItem(...firstPair);
    throw new Error("Disk full");
  };
  const writes = [buildWrite("POST", "a"), buildWrite("PATCH", "a")];
  await expect(phone.outbox.enqueueAll(writes)).rejects.toMatchObject({
    code: "storage_full",
  });
  expect((await phone.restart()).listEntries()).toEqual([]);
});

test("a restart never restores part of a batch", async () => {
  onlineManager.setOnline(false);
  const phone = await startDataLayer();
  const restoreWrites = stallAfterNextWrite(phone.services.storage);
  const writes = [buildWrite("POST", "a"), buildWrite("PATCH", "a")];
  phone.outbox.enqueueAll(writes);
  await advanceTime();
  restoreWrites();
  expect((await phone.restart()).listEntries()).toMatchObject(writes);
});

test("an empty batch is accepted", async () => {
  const { outbox } = await startDataLayer();
  await expect(outbox.enqueueAll([])).resolves.toBeUndefined();
});

test("writtenAt increases while the clock stands still", async () => {
  onlineManager.setOnline(false);
  const phone = await startDataLayer();
  await phone.outbox.enqueue(buildWrite("PATCH", "a"));
  const restartedPhone = await phone.restart();
  await restartedPhone.outbox.enqueue(buildWrite("PATCH", "a"));
  expect(restartedPhone.listEntries().map((entry) => entry.writtenAt)).toEqual([
    "2027-01-15T12:00:00.000Z",
    "2027-01-15T12:00:00.001Z",
  ]);
});

test("writtenAt follows the server's clock, also after a restart", async () => {
  const phone = await startDataLayer();
  const serverInstant = "2027-01-15T15:00:00.000Z";
  phone.services.socketServer.emit({ type: "ready", now: serverInstant });
  onlineManager.setOnline(false);
  const restartedPhone = await phone.restart();
  await restartedPhone.outbox.enqueue(buildWrite("PATCH", "a"));
  expect(restartedPhone.listEntries()[0].writtenAt).toBe(serverInstant);
});

test("a retry repeats the write's id and time", async () => {
  const phone = await startDataLayer({
    routes: { "PATCH /notes/a": NO_RESPONSE },
  });
  await phone.outbox.enqueue(buildWrite("PATCH", "a"));
  await advanceTime(1000);
  const [{ id, writtenAt }] = phone.listEntries();
  const headers = { "X-Write-Id": id, "X-Written-At": writtenAt };
  expect(phone.listRequests()).toMatchObject([{ headers }, { headers }]);
});

test("a server fault backs off and never gives up", async () => {
  const phone = await startDataLayer({
    routes: { "PATCH /notes/a": SERVER_FAULT },
  });
  await phone.outbox.enqueue(buildWrite("PATCH", "a"));
  await advanceTime(HOUR_MS);
  expect(phone.listRequests().length).toBeLessThan(35);
  expect(phone.listEntries()).toMatchObject([{ status: "queued" }]);
});

test("a failing write delays its own record only", async () => {
  const phone = await startDataLayer({
    routes: { "PATCH /notes/a": SERVER_FAULT, "PATCH /notes/b": {} },
  });
  await phone.outbox.enqueue(buildWrite("PATCH", "a"));
  await phone.outbox.enqueue(buildWrite("DELETE", "a"));
  await phone.outbox.enqueue(buildWrite("PATCH", "b"));
  await advanceTime();
  expect(phone.listRequests().map(({ route }) => route)).toEqual([
    "PATCH /notes/a",
    "PATCH /notes/b",
  ]);
});

test("a write keeps its couple after the user pairs with someone else", async () => {
  onlineManager.setOnline(false);
  const phone = await startDataLayer();
  await phone.outbox.enqueue(buildWrite("POST", "a"));
  phone.queryClient.setQueryData(["me"], { ...ME, coupleId: "new-couple" });
  onlineManager.setOnline(true);
  await advanceTime();
  expect(phone.listRequests()[0].headers["X-Couple-Id"]).toBe(ME.coupleId);
});

test("a write made just after an unpairing names the former couple", async () => {
  const phone = await startDataLayer();
  phone.services.socketServer.close(4403);
  await phone.outbox.enqueue(buildWrite("POST", "a"));
  await advanceTime();
  const [{ headers }] = phone.listRequests("POST /notes/a");
  expect(headers["X-Couple-Id"]).toBe(ME.coupleId);
});

test("another account on the same phone neither sees nor sends a write", async () => {
  onlineManager.setOnline(false);
  const phone = await startDataLayer();
  await phone.outbox.enqueue(buildWrite("POST", "a"));
  const otherAccount = await phone.restart({ me: { ...ME, id: "other-user" } });
  onlineManager.setOnline(true);
  await advanceTime();
  expect(otherAccount.listEntries()).toEqual([]);
  expect(otherAccount.listRequests()).toEqual([]);
});

describe("a sent write stays overlaid", () => {
  test("when a list requested before it arrives after it", async () => {
    const [staleList, freshList] = [createDeferred(), createDeferred()];
    const getList = jest
      .fn()
      .mockReturnValueOnce(staleList.promise)
      .mockReturnValueOnce(freshList.promise);
    const phone = await startDataLayer({
      routes: { "GET /notes": getList, "PATCH /notes/a": {} },
    });
    phone.mountQuery("notes");
    await phone.outbox.submit(buildWrite("PATCH", "a"));

    staleList.resolve({ done: false });
    await advanceTime();
    expect(phone.listEntries()).toMatchObject([{ status: "sent" }]);

    freshList.resolve({ done: true });
    await advanceTime();
    expect(phone.listEntries()).toEqual([]);
  });

  test("until a list that was not on screen is refetched", async () => {
    const phone = await startDataLayer({
      routes: { "GET /notes": { done: true }, "PATCH /notes/a": {} },
    });
    phone.queryClient.setQueryData(["notes"], { done: false });
    await phone.outbox.submit(buildWrite("PATCH", "a"));
    expect(phone.listEntries()).toMatchObject([{ status: "sent" }]);

    phone.mountQuery("notes");
    await advanceTime();
    expect(phone.listEntries()).toEqual([]);
  });

  test("when another list of its resource is opened offline", async () => {
    const phone = await startDataLayer({ routes: { "PATCH /notes/a": {} } });
    phone.queryClient.setQueryData(["notes", "2027-01"], { done: false });
    await phone.outbox.submit(buildWrite("PATCH", "a"));
    onlineManager.setOnline(false);
    phone.mountQuery("notes");
    await advanceTime();
    expect(phone.listEntries()).toMatchObject([{ status: "sent" }]);
  });

  test("across a restart while the refetch fails", async () => {
    const phone = await startDataLayer({
      routes: { "GET /notes": NO_RESPONSE, "PATCH /notes/a": {} },
    });
    phone.queryClient.setQueryData(["notes"], { done: false });
    phone.mountQuery("notes");
    await phone.outbox.submit(buildWrite("PATCH", "a"));
    await advanceTime(10_000);
    const restartedPhone = await phone.restart();
    restartedPhone.mountQuery("notes");
    await advanceTime(10_000);
    expect(restartedPhone.listEntries()).toMatchObject([{ status: "sent" }]);
  });
});

describe("a restart just after a sent write was refetched", () => {
  async function restartAfterRefetch() {
    const phone = await startDataLayer({
      routes: { "GET /notes": ["a"], "DELETE /notes/a": {} },
    });
    phone.mountQuery("notes");
    await advanceTime(10_000);
    phone.routes["GET /notes"] = [];
    await phone.outbox.submit(buildWrite("DELETE", "a"));
    await advanceTime();
    return phone.restart();
  }

  test("restores the list with that write applied", async () => {
    const { queryClient } = await restartAfterRefetch();
    expect(queryClient.getQueryData(["notes"])).toEqual([]);
  });

  test("restores no outbox entry", async () => {
    const { listEntries } = await restartAfterRefetch();
    expect(listEntries()).toEqual([]);
  });
});

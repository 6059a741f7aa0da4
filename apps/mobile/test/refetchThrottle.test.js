import { advanceTime, buildWrite, startDataLayer } from "./support/dataLayer";

async function startWithList() {
  const phone = await startDataLayer({
    routes: { "GET /notes": { version: 0 }, "PATCH /notes/a": {} },
  });
  phone.mountQuery("notes");
  await advanceTime();

  /** Emits one change every 10 ms, and resolves to the number of refetches so far. */
  async function emitChanges(changeCount) {
    for (let version = 1; version <= changeCount; version += 1) {
      phone.routes["GET /notes"] = { version };
      phone.services.socketServer.emit({
        type: "changed",
        resources: ["notes"],
      });
      await advanceTime(10);
    }
    return phone.listRequests("GET /notes").length - 1;
  }

  return { ...phone, emitChanges };
}

test("the events of a single write refetch without delay", async () => {
  const { emitChanges } = await startWithList();
  expect(await emitChanges(3)).toBe(3);
});

test("100 changes in a second cause 6 refetches", async () => {
  const { emitChanges } = await startWithList();
  expect(await emitChanges(100)).toBe(6);
});

test("the last change of a burst is fetched", async () => {
  const { emitChanges, queryClient } = await startWithList();
  await emitChanges(70);
  await advanceTime(500);
  expect(queryClient.getQueryData(["notes"])).toEqual({ version: 70 });
});

test("a write sent during a burst stays overlaid until the deferred refetch", async () => {
  const { emitChanges, outbox, listEntries } = await startWithList();
  await emitChanges(4);
  await outbox.submit(buildWrite("PATCH", "a"));
  await advanceTime();
  expect(listEntries()).toMatchObject([{ status: "sent" }]);
  await advanceTime(500);
  expect(listEntries()).toEqual([]);
});

import { onlineManager } from "@tanstack/react-query";
import { createErrorResponse, createProxyResponse } from "../support/apiStub";
import {
  advanceTime,
  buildWrite,
  createDeferred,
  startDataLayer,
} from "../support/dataLayer";

const REFUSAL = createErrorResponse(409, {
  error: "locked",
  message: "That is locked.",
  field: "text",
});

async function sendWrites(routes, writes) {
  const phone = await startDataLayer({ routes });
  await Promise.all(writes.map(phone.outbox.enqueue));
  await advanceTime();
  return phone;
}

test("a refused write keeps its text and message across a restart", async () => {
  const phone = await sendWrites({ "PUT /notes/a": REFUSAL }, [
    buildWrite("PUT", "a", { text: "My words" }),
  ]);
  const restartedPhone = await phone.restart();
  expect(restartedPhone.listEntries()).toMatchObject([
    {
      status: "failed",
      text: "My words",
      error: { message: "That is locked." },
    },
  ]);
});

test("an edit of a deleted record is dropped", async () => {
  const phone = await sendWrites(
    { "PATCH /notes/a": createErrorResponse(404) },
    [buildWrite("PATCH", "a")],
  );
  expect(phone.listEntries()).toEqual([]);
});

test.each([
  ["PUT", 404],
  ["DELETE", 404],
  ["POST", 403],
  ["PUT", 401],
])("a %s stays queued after a proxy's %i", async (method, status) => {
  const phone = await sendWrites(
    { [`${method} /notes/a`]: createProxyResponse(status) },
    [buildWrite(method, "a")],
  );
  expect(phone.listEntries()).toMatchObject([{ status: "queued" }]);
  expect(phone.onSessionEnd).not.toHaveBeenCalled();
});

test("a refused edit does not block the record's next edit", async () => {
  const phone = await sendWrites(
    { "PUT /notes/a": REFUSAL, "PATCH /notes/a": {} },
    [buildWrite("PUT", "a"), buildWrite("PATCH", "a")],
  );
  expect(phone.listRequests("PATCH /notes/a")).toHaveLength(1);
});

describe("the writes that depend on a refused create", () => {
  const writes = [
    buildWrite("POST", "a"),
    buildWrite("PATCH", "a"),
    buildWrite("PUT", "b", { waitsFor: "a" }),
  ];

  test("wait", async () => {
    const phone = await sendWrites({ "POST /notes/a": REFUSAL }, writes);
    expect(phone.listEntries().map(({ status }) => status)).toEqual([
      "failed",
      "queued",
      "queued",
    ]);
  });

  test("are sent after its retry succeeds", async () => {
    const phone = await sendWrites({ "POST /notes/a": REFUSAL }, writes);
    phone.routes["POST /notes/a"] = {};
    phone.outbox.retry(phone.listEntries()[0].id);
    await advanceTime();
    expect(phone.listRequests().map(({ route }) => route)).toEqual([
      "POST /notes/a",
      "POST /notes/a",
      "PATCH /notes/a",
      "PUT /notes/b",
    ]);
  });

  test("are discarded with it", async () => {
    const phone = await sendWrites({ "POST /notes/a": REFUSAL }, writes);
    await phone.outbox.discard(phone.listEntries()[0].id);
    expect(phone.listEntries()).toEqual([]);
  });
});

test("a write that only links to a refused create is sent once that is discarded", async () => {
  const phone = await sendWrites(
    { "POST /notes/a": REFUSAL, "POST /notes/b": {} },
    [buildWrite("POST", "a"), buildWrite("POST", "b", { linksTo: "a" })],
  );
  expect(phone.listRequests("POST /notes/b")).toEqual([]);
  await phone.outbox.discard(phone.listEntries()[0].id);
  await advanceTime();
  expect(phone.listRequests("POST /notes/b")).toHaveLength(1);
});

describe("submit", () => {
  test("resolves with the response", async () => {
    const { outbox } = await startDataLayer({
      routes: { "PUT /notes/a": { id: "a" } },
    });
    expect(await outbox.submit(buildWrite("PUT", "a"))).toEqual({
      status: "sent",
      data: { id: "a" },
    });
  });

  test("treats deleting a deleted record as sent", async () => {
    const { outbox } = await startDataLayer({
      routes: { "DELETE /notes/a": createErrorResponse(404) },
    });
    expect(await outbox.submit(buildWrite("DELETE", "a"))).toMatchObject({
      status: "sent",
    });
  });

  test("resolves as queued at once when offline", async () => {
    onlineManager.setOnline(false);
    const { outbox } = await startDataLayer();
    expect(await outbox.submit(buildWrite("PUT", "a"))).toEqual({
      status: "queued",
    });
  });

  test("hands a refusal to the form instead of keeping it", async () => {
    const phone = await startDataLayer({ routes: { "PUT /notes/a": REFUSAL } });
    await expect(
      phone.outbox.submit(buildWrite("PUT", "a")),
    ).rejects.toMatchObject({ code: "locked", field: "text" });
    expect(phone.listEntries()).toEqual([]);
  });

  test("keeps a refusal that arrives after the form stopped waiting", async () => {
    const response = createDeferred();
    const phone = await startDataLayer({
      routes: { "PUT /notes/a": response.promise },
    });
    const outcome = phone.outbox.submit(buildWrite("PUT", "a"));
    await advanceTime(3000);
    response.resolve(REFUSAL);
    await advanceTime();
    expect(await outcome).toEqual({ status: "queued" });
    expect(phone.listEntries()).toMatchObject([{ status: "failed" }]);
  });
});

import { onlineManager } from "@tanstack/react-query";
import { MINUTE_MS } from "@twomorrow/rules";
import { createErrorResponse, NO_RESPONSE } from "../support/apiStub";
import {
  advanceTime,
  buildWrite,
  createDeferred,
  startDataLayer,
} from "../support/dataLayer";
import { createFakeServices } from "../support/fakeServices";
import { rejectWrites } from "../support/storageFaults";

async function acceptUpload({ name }) {
  return { status: 201, body: JSON.stringify({ mediaKey: `key-${name}` }) };
}

async function failUpload() {
  throw new Error("Connection reset");
}

async function enqueueFiles(
  names,
  { upload = acceptUpload, attachResult = {} } = {},
) {
  const services = createFakeServices();
  const { files } = services;
  files.upload.mockImplementation(upload);
  const phone = await startDataLayer({
    services,
    routes: { "PUT /photos": attachResult, "PATCH /notes/a": {} },
  });
  for (const name of names) {
    await phone.outbox.enqueue(
      buildWrite("PUT", name, { url: "/photos", file: { name } }),
    );
  }
  await advanceTime();
  return { ...phone, files };
}

test("the media key is merged into the body", async () => {
  const phone = await enqueueFiles(["a.jpg"]);
  expect(phone.listRequests()).toMatchObject([
    { body: { mediaKey: "key-a.jpg" } },
  ]);
});

test("the file is removed once the attach is confirmed", async () => {
  const { files } = await enqueueFiles(["a.jpg"]);
  expect(files.remove).toHaveBeenCalledWith({ name: "a.jpg" });
});

test("the file of a confirmed attach is removed even if the cache cannot be stored", async () => {
  const response = createDeferred();
  const { files, services } = await enqueueFiles(["a.jpg"], {
    attachResult: response.promise,
  });
  rejectWrites(services.storage);
  response.resolve({});
  await advanceTime();
  expect(files.remove).toHaveBeenCalledWith({ name: "a.jpg" });
});

test.each([
  ["gets no response", NO_RESPONSE],
  ["is refused", createErrorResponse(409)],
  ["finds its record deleted", createErrorResponse(404)],
])(
  "the file is kept and uploaded once if the attach %s",
  async (_, attachResult) => {
    const { files } = await enqueueFiles(["a.jpg"], { attachResult });
    await advanceTime(MINUTE_MS);
    expect(files.upload).toHaveBeenCalledTimes(1);
    expect(files.remove).not.toHaveBeenCalled();
  },
);

test("a failing video stays a draft after three retries while the photos arrive", async () => {
  const phone = await enqueueFiles(["a.mp4", "b.jpg", "c.jpg", "d.jpg"], {
    upload: (file) =>
      file.name === "a.mp4" ? failUpload() : acceptUpload(file),
  });
  await advanceTime(MINUTE_MS);
  const videoUploads = phone.files.upload.mock.calls.filter(
    ([file]) => file.name === "a.mp4",
  );
  expect(videoUploads).toHaveLength(4);
  expect(phone.listRequests("PUT /photos")).toHaveLength(3);
  expect(phone.listEntries()).toMatchObject([
    { status: "failed", file: { name: "a.mp4" } },
  ]);
});

test("losing the network uses up no retry", async () => {
  const phone = await enqueueFiles(["a.jpg"], {
    upload() {
      onlineManager.setOnline(false);
      return failUpload();
    },
  });
  await advanceTime(MINUTE_MS);
  expect(phone.listEntries()).toMatchObject([
    { status: "queued", retryCount: 0 },
  ]);
});

test("two files upload at once, and other writes do not wait for them", async () => {
  const phone = await enqueueFiles(["a.jpg", "b.jpg", "c.jpg"], {
    upload: () => createDeferred().promise,
  });
  const { status } = await phone.outbox.submit(buildWrite("PATCH", "a"));
  expect(phone.files.upload).toHaveBeenCalledTimes(2);
  expect(status).toBe("sent");
});

test("discarding aborts the upload and removes the file", async () => {
  const phone = await enqueueFiles(["a.jpg"], {
    upload: () => createDeferred().promise,
  });
  await phone.outbox.discard(phone.listEntries()[0].id);
  expect(phone.files.upload.mock.lastCall[1].signal.aborted).toBe(true);
  expect(phone.files.remove).toHaveBeenCalledWith({ name: "a.jpg" });
});

test("a 401 on an upload ends the session and keeps the entry", async () => {
  const phone = await enqueueFiles(["a.jpg"], {
    upload: async () => ({
      status: 401,
      body: JSON.stringify({ error: "session_ended" }),
    }),
  });
  expect(phone.onSessionEnd).toHaveBeenCalled();
  expect(phone.listEntries()).toMatchObject([{ status: "queued" }]);
});

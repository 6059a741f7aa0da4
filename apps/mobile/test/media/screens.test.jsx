import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "@twomorrow/rules";
import { setStringAsync } from "expo-clipboard";
import CapsuleEditorScreen from "#app/capsules/CapsuleEditorScreen";
import PendingWritesScreen from "#app/media/PendingWritesScreen";
import { CapsulesCard } from "#components/Capsules/CapsulesCard";
import { DailyPhotoSection } from "#components/DailyPhoto/DailyPhotoSection";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { Button } from "#components/ui/Button";
import { useOutbox } from "#hooks/useOutbox";
import { buildReplyWrite } from "#utils/dayWrites";
import { buildAddAttachmentWrite } from "#utils/memories/writes";
import { buildTodoDeletion } from "#utils/todoWrites";
import { createErrorResponse } from "../support/apiStub";
import { setAppState } from "../support/appState";
import { NOW, PARTNER } from "../support/fixtures";
import { buildAssets } from "../support/mediaServices";
import { pressButton } from "../support/press";
import { renderWithApp } from "../support/render";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

function waitForRequestCount(api, route, expectedCount) {
  return waitFor(() =>
    expect(api.listRequests(route)).toHaveLength(expectedCount),
  );
}

describe("the photo of the day", () => {
  const ROUTE = "PUT /photos/2027-01-14";
  let app;

  beforeEach(async () => {
    const photos = {
      partner: { locked: true, thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI" },
    };
    app = await renderWithApp(
      <DailyPhotoSection today={{ date: "2027-01-14", photos }} />,
      {
        routes: { [ROUTE]: {} },
      },
    );
  });

  async function takePhotoOffline() {
    await app.setOnline(false);
    await pressButton("Add yours");
    await pressButton("Take a photo");
  }

  test("taken offline leaves the partner's blurred", async () => {
    await takePhotoOffline();

    expect(
      await screen.findByLabelText("Blurred photo. Needs network"),
    ).toBeOnTheScreen();
  });

  test("replaced offline is uploaded once, for the day on screen", async () => {
    await takePhotoOffline();
    await pressButton("Change your photo");
    await pressButton("Choose from gallery");

    await app.setOnline(true);

    await waitForRequestCount(app.api, ROUTE, 1);
    const { store, upload } = app.services.files;
    expect(upload.mock.calls.map(([file]) => file.name)).toEqual([
      store.mock.lastCall[1],
    ]);
  });

  test("is recovered when the system killed the app behind the camera", async () => {
    const { picker } = app.services;
    picker.takePhoto.mockReturnValue(new Promise(() => {}));
    picker.recoverAssets.mockResolvedValue(buildAssets(1));
    await pressButton("Add yours");
    await pressButton("Take a photo");

    await app.restart();

    await waitForRequestCount(app.api, ROUTE, 1);
  });
});

describe("a capsule", () => {
  test("turns ready at its time without a request", async () => {
    const capsule = {
      id: "capsule",
      authorId: PARTNER.id,
      type: "text",
      state: "sealed",
      openOn: "2027-01-16",
      readyAt: "2027-01-16T00:00:00Z",
      openedBy: [],
    };
    const { services, setOnline } = await renderWithApp(<CapsulesCard />, {
      routes: { "GET /capsules": { capsules: [capsule], nextCursor: null } },
    });
    await screen.findByText("Sealed until 16 January");
    await setOnline(false);

    await setAppState("background");
    services.clock.getNow = () => new Date(NOW.getTime() + DAY_MS);
    await setAppState("active");

    expect(
      await screen.findByRole("button", { name: "Open" }),
    ).toBeOnTheScreen();
  });

  test("needs content and a date", async () => {
    await renderWithApp(CapsuleEditorScreen);

    await pressButton("Seal capsule");

    expect(
      await screen.findByText("Write a few words first."),
    ).toBeOnTheScreen();
    expect(screen.getByText("Choose the day it opens.")).toBeOnTheScreen();
  });

  test("keeps its draft photo across a restart", async () => {
    const { restart } = await renderWithApp(CapsuleEditorScreen);
    await userEvent.press(screen.getByRole("tab", { name: "Photo" }));
    await pressButton("Add a photo");
    await pressButton("Take a photo");

    await restart();

    expect(
      await screen.findByRole("button", { name: "Change photo" }),
    ).toBeOnTheScreen();
  });
});

test("a video's upload status replaces its duration", async () => {
  await renderWithApp(
    <MediaThumbnail
      label="Video"
      media={{ kind: "video", name: "video.mp4", durationSeconds: 5 }}
      write={{ status: "sending", progress: 0.4 }}
    />,
  );

  expect(screen.getByLabelText("Video, Sending")).toHaveTextContent("Sending");
});

describe("the list of unsent writes", () => {
  function Queue({ writes }) {
    const outbox = useOutbox();
    const enqueueWrite = (write, index) =>
      outbox.enqueue({
        method: "POST",
        url: "/items",
        resources: [],
        recordKey: `item-${index}`,
        ...write,
      });
    return (
      <>
        <Button label="Enqueue" onPress={() => writes.forEach(enqueueWrite)} />
        <PendingWritesScreen />
      </>
    );
  }

  describe("with one refused video and three photos", () => {
    const writes = ["video", "photo", "photo", "photo"].map((kind, index) => ({
      label: kind,
      file: { kind, name: `file-${index}`, durationSeconds: 181 },
    }));
    const message = "Videos can be up to 3 minutes long.";
    const uploadResponses = {
      video: {
        status: 400,
        body: JSON.stringify({ error: "too_long", message }),
      },
      photo: { status: 200, body: JSON.stringify({ mediaKey: "key" }) },
    };
    let app;

    beforeEach(async () => {
      app = await renderWithApp(<Queue writes={writes} />, {
        routes: { "POST /items": {} },
      });
      app.services.files.upload.mockImplementation(
        async ({ kind }) => uploadResponses[kind],
      );
      await pressButton("Enqueue");
    });

    test("sends the photos and keeps the video, with the reason", async () => {
      await waitForRequestCount(app.api, "POST /items", 3);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(app.services.files.remove).not.toHaveBeenCalledWith(
        writes[0].file,
      );
    });

    test("removes the video's file on discard", async () => {
      await pressButton("Discard video");
      await pressButton("Discard");

      expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
      expect(app.services.files.remove).toHaveBeenCalledWith(writes[0].file);
    });
  });

  describe("with a refused write", () => {
    const photoWrite = buildAddAttachmentWrite(
      { id: "lake", title: "The lake" },
      { id: "photo", file: { kind: "photo", name: "photo.jpg" } },
    );

    async function renderRefusedWrite(write) {
      const refusal = createErrorResponse(409, { message: "Too late." });
      const { services } = await renderWithApp(<Queue writes={[write]} />, {
        routes: { [`${write.method} ${write.url}`]: refusal },
      });
      services.files.upload.mockResolvedValue({
        status: 200,
        body: JSON.stringify({ mediaKey: "key" }),
      });
      await pressButton("Enqueue");
      await screen.findByText("Too late.");
    }

    test("lets its text be copied", async () => {
      await renderRefusedWrite(
        buildReplyWrite({ id: "day" }, "The ferry home"),
      );

      await pressButton("Copy text");

      expect(setStringAsync).toHaveBeenCalledWith("The ferry home");
    });

    test.each([
      ["a photo", photoWrite],
      ["a deletion", buildTodoDeletion({ id: "todo", text: "Buy milk" })],
    ])("offers nothing to copy for %s", async (_name, write) => {
      await renderRefusedWrite(write);

      expect(screen.queryByText("Copy text")).toBeNull();
    });

    test("names the memory that a photo is for", async () => {
      await renderRefusedWrite(photoWrite);

      expect(screen.getByText("Photo for “The lake”")).toBeOnTheScreen();
    });
  });
});

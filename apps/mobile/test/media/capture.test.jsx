import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { DayPhotosButton } from "#components/Media/DayPhotosButton";
import { VoiceRecorder } from "#components/Media/VoiceRecorder";
import { Button } from "#components/ui/Button";
import { useMediaPicker } from "#hooks/useMediaPicker";
import { setAppState } from "../support/appState";
import { fakeRecorder } from "../support/expoAudio";
import { buildAssets } from "../support/mediaServices";
import { pressText } from "../support/press";
import { renderWithApp } from "../support/render";

const onResult = jest.fn();

async function waitForResult() {
  await waitFor(() => expect(onResult).toHaveBeenCalledTimes(1));
  return onResult.mock.lastCall[0];
}

describe("picking several items", () => {
  function PickButton() {
    const { pickMedia } = useMediaPicker();
    return (
      <Button
        label="Pick"
        onPress={() => pickMedia({ limit: 3 }).then(onResult)}
      />
    );
  }

  let services;

  async function pickAssets(assets) {
    services.picker.pickFromLibrary.mockImplementation(async ({ limit }) =>
      assets.slice(0, limit),
    );
    await pressText("Pick");
    return waitForResult();
  }

  beforeEach(async () => {
    ({ services } = await renderWithApp(<PickButton />));
  });

  test("keeps the limit and reports the excess, even if the system caps the selection", async () => {
    expect(await pickAssets(buildAssets(9))).toMatchObject({
      files: { length: 3 },
      isOverLimit: true,
    });
  });

  test("keeps a 180 s video and refuses a 181 s one", async () => {
    const videos = [180, 181].flatMap((durationSeconds) =>
      buildAssets(1, { kind: "video", durationSeconds }),
    );

    expect(await pickAssets(videos)).toMatchObject({
      files: [{ durationSeconds: 180, poster: { kind: "photo" } }],
      errors: ["Videos can be up to 3 minutes long."],
    });
  });

  test("keeps the other photos when one is unreadable", async () => {
    services.images.compressPhoto.mockRejectedValueOnce(
      new Error("Decoding failed"),
    );

    expect(await pickAssets(buildAssets(3))).toMatchObject({
      files: { length: 2 },
      errors: { length: 1 },
    });
  });
});

function renderDayPhotosButton() {
  return renderWithApp(
    <DayPhotosButton date="2027-01-02" limit={5} onPick={onResult} />,
  );
}

test("photos from that day imports the selected items only", async () => {
  const { services } = await renderDayPhotosButton();
  services.gallery.listDayItems.mockResolvedValue([
    { galleryUri: "ph://first", kind: "photo" },
    { galleryUri: "ph://second", kind: "photo" },
  ]);

  await pressText("Photos from that day");
  await userEvent.press(await screen.findByLabelText("Photo 2"));
  await pressText("Add 1");

  expect((await waitForResult()).files).toHaveLength(1);
  expect(services.images.compressPhoto).toHaveBeenCalledWith("ph://second");
});

test("a day without photos offers the system picker", async () => {
  await renderDayPhotosButton();

  await pressText("Photos from that day");
  await pressText("Choose from gallery");

  expect((await waitForResult()).files).toHaveLength(1);
});

test("a gallery failure is explained without the native error", async () => {
  const { services } = await renderDayPhotosButton();
  services.gallery.listDayItems.mockRejectedValue(new Error("E_NATIVE"));

  await pressText("Photos from that day");

  expect(await screen.findByText(/couldn’t list its photos/)).toBeOnTheScreen();
});

describe("recording", () => {
  let services;

  async function startRecording() {
    await pressText("Record a voice note");
    await screen.findByText("Stop recording");
  }

  beforeEach(async () => {
    ({ services } = await renderWithApp(
      <VoiceRecorder label="Voice" value={null} onChange={onResult} />,
    ));
    await setAppState("active");
    fakeRecorder.getStatus.mockReturnValue({ durationMillis: 12_000 });
  });

  test("explains the permission before the system asks", async () => {
    services.permissions.get.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });

    await pressText("Record a voice note");

    expect(
      await screen.findByText(/listens only while you record/),
    ).toBeOnTheScreen();
    expect(services.permissions.request).not.toHaveBeenCalled();
  });

  test("offers Settings after a refusal", async () => {
    services.permissions.get.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });
    services.permissions.request.mockResolvedValue({ granted: false });

    await pressText("Record a voice note");
    await pressText("Continue");
    await pressText("Open Settings");

    expect(services.openSettings).toHaveBeenCalled();
    expect(fakeRecorder.record).not.toHaveBeenCalled();
  });

  test("enters the recording audio mode, and leaves it on stopping", async () => {
    await startRecording();
    await pressText("Stop recording");
    await waitForResult();

    expect(setAudioModeAsync.mock.calls).toEqual([
      [{ allowsRecording: true, playsInSilentMode: true }],
      [{ allowsRecording: false, playsInSilentMode: true }],
    ]);
  });

  test("is saved when the app goes to the background", async () => {
    await startRecording();

    await setAppState("background");

    expect(await waitForResult()).toMatchObject({
      kind: "audio",
      durationSeconds: 12,
    });
  });

  test("is saved at the ten-minute limit", async () => {
    fakeRecorder.getStatus.mockReturnValue({ durationMillis: 599_500 });

    await pressText("Record a voice note");

    expect(await waitForResult()).toMatchObject({ durationSeconds: 599.5 });
  });
});

import { File, Paths } from "expo-file-system";
import { stubNativeModules } from "../support/nativeModules";

const CONTENT = "BEGIN:VCALENDAR";

const { ExpoDocumentPicker } = stubNativeModules({
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
});
const { calendarFiles } = require("../../device/calendarFiles");

async function stubPickedFile() {
  const file = new File(Paths.cache, "work.ics");
  file.create({ overwrite: true });
  await file.write(CONTENT);
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri }],
  });
  return file;
}

test("a file at the size limit is read", async () => {
  await stubPickedFile();

  const { bytes } = await calendarFiles.pickFile(CONTENT.length);

  expect(Buffer.from(bytes).toString()).toBe(CONTENT);
});

test("a file over the size limit is not read", async () => {
  await stubPickedFile();

  expect(await calendarFiles.pickFile(CONTENT.length - 1)).toEqual({
    bytes: null,
  });
});

test("the picker’s copy is deleted", async () => {
  const file = await stubPickedFile();

  await calendarFiles.pickFile(CONTENT.length);

  expect(file.exists).toBe(false);
});

test("a cancelled pick resolves to null", async () => {
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await calendarFiles.pickFile(CONTENT.length)).toBeNull();
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, NativeModules } from "react-native";
import { createErrorResponse, NO_RESPONSE, stubApi } from "../support/apiStub";

jest.mock("expo-constants", () =>
  require("../support/appConfig").createConstantsMock(),
);
jest.mock("../../device/secureStorage", () => ({
  secureStorage: { getItem: jest.fn(async () => '{"token":"stored-token"}') },
}));
jest.useFakeTimers();

const SVG = "<svg>couple</svg>";
const WIDGET_INFO = {
  widgetName: "Couple",
  widgetId: 1,
  width: 160,
  height: 180,
};
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async () => [WIDGET_INFO],
};
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
const { widget } = require("../../device/widget");
const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;

/** The widget trees that reached the native side, as JSON. */
async function listDrawings() {
  await jest.runAllTimersAsync();
  return drawWidgetById.mock.calls.map(([layouts]) => JSON.stringify(layouts));
}

async function tapWidget(nudgeResult) {
  stubApi({ "POST /nudges": nudgeResult });
  getHeadlessTask()({
    ...WIDGET_INFO,
    widgetAction: "WIDGET_CLICK",
    clickAction: "SEND_NUDGE",
  });
  return listDrawings();
}

beforeEach(() => AsyncStorage.setItem("widgetSvg", SVG));

test("update draws the avatars with the nudge action", async () => {
  await widget.update({ svg: "<svg>hugging</svg>" });
  const [drawing] = await listDrawings();
  expect(drawing).toContain('"svgString":"<svg>hugging</svg>"');
  expect(drawing).toContain('"clickAction":"SEND_NUDGE"');
});

test("clear removes the avatars and makes a tap open the app", async () => {
  await widget.clear();
  const [drawing] = await listDrawings();
  expect(drawing).not.toContain(SVG);
  expect(drawing).toContain('"clickAction":"OPEN_APP"');
});

test("a widget added while the app is closed shows the avatars", async () => {
  await getHeadlessTask()({ ...WIDGET_INFO, widgetAction: "WIDGET_ADDED" });
  expect(await listDrawings()).toEqual([expect.stringContaining(SVG)]);
});

test.each([
  ["Sent with love", {}],
  ["Just sent", createErrorResponse(429)],
  ["Needs network", NO_RESPONSE],
])("a tap shows “%s”, then the usual caption", async (caption, nudgeResult) => {
  expect(await tapWidget(nudgeResult)).toEqual([
    expect.stringContaining(caption),
    expect.stringContaining("Thinking of you"),
  ]);
});

test("a tap after an unpairing clears the avatars", async () => {
  const drawings = await tapWidget(
    createErrorResponse(403, { error: "not_in_couple" }),
  );
  expect(drawings.at(-1)).not.toContain(SVG);
});

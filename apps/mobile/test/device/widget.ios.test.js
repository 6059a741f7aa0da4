import { File, Paths } from "expo-file-system";
import { Linking } from "react-native";
import { stubNativeModules } from "../support/nativeModules";

const updateTimeline = jest.fn();
const loadImage = jest.fn(async () => ({ release() {} }));
let layoutSource;

const native = stubNativeModules({
  ExpoUI: {},
  ExpoLinking: { getLinkingURL: jest.fn(), clearInitialURL: jest.fn() },
  ExpoImage: { loadAsync: loadImage },
  ExpoImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ base64: btoa(`${format} bytes`) }),
        release() {},
      }),
      release() {},
    }),
  },
  ExpoWidgets: {
    widgetsDirectory: Paths.document.uri,
    Widget: class {
      updateTimeline = updateTimeline;
      constructor(_name, layout) {
        layoutSource = layout;
      }
    },
  },
});
const modifiers = require("@expo/ui/swift-ui/modifiers");
const { widget } = require("../../device/widget");

const SVG = "<svg>couple</svg>";
const imageFile = new File(Paths.document, "couple.png");

/** Evaluates the serialized layout as the widget's process does: with the UI globals and nothing else. */
function renderLayout(props = updateTimeline.mock.lastCall[0][0].props) {
  const createElement = (type, elementProps) => ({ type, ...elementProps });
  const globals = {
    ...modifiers,
    _jsx: createElement,
    _jsxs: createElement,
    Image: "Image",
    Spacer: "Spacer",
    Text: "Text",
    VStack: "VStack",
  };
  const createLayout = new Function(
    ...Object.keys(globals),
    `return ${layoutSource}`,
  );
  const layout = createLayout(...Object.values(globals));
  return JSON.stringify(layout(props, { colorScheme: "dark" }));
}

test("update shares the avatars with the widget as a PNG", async () => {
  await widget.update({ svg: SVG });
  expect(loadImage.mock.lastCall[0].uri).toBe(
    `data:image/svg+xml;base64,${btoa(SVG)}`,
  );
  expect(await imageFile.text()).toBe("png bytes");
  expect(renderLayout()).toContain(`"uiImage":"${imageFile.uri}"`);
});

test("a paired widget links to the nudge", async () => {
  await widget.update({ svg: SVG });
  expect(renderLayout()).toContain('"url":"twomorrow://nudge"');
});

test("clear removes the picture and the nudge link", async () => {
  await widget.update({ svg: SVG });
  await widget.clear();
  expect(imageFile.exists).toBe(false);
  expect(renderLayout()).not.toMatch(/uiImage|nudge/);
});

test("an update that finishes after a clear draws nothing", async () => {
  await Promise.all([widget.update({ svg: SVG }), widget.clear()]);
  expect(imageFile.exists).toBe(false);
});

test("the layout renders before the app has ever run", () => {
  expect(renderLayout({})).toContain("Twomorrow");
});

test("onTap reports the tap that launched the app, and consumes it", () => {
  const listener = jest.fn();
  native.ExpoLinking.getLinkingURL.mockReturnValueOnce("twomorrow://nudge");
  widget.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(native.ExpoLinking.clearInitialURL).toHaveBeenCalled();
});

test("onTap tells a tap from other links", () => {
  const listener = jest.fn();
  widget.onTap(listener);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url: "twomorrow://join/ABC234" });
  handleUrl({ url: "twomorrow://nudge" });
  expect(listener).toHaveBeenCalledTimes(1);
});

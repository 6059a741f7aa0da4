import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";
import { isAccessRevoked } from "#utils/apiError";
import { COUPLE_ASPECT_RATIO } from "#utils/avatar/renderAvatar";
import { getTheme } from "#utils/theme";
import { WIDGET_CAPTIONS } from "#utils/widgetCaptions";
import { createHeadlessApi } from "./headlessApi";

const WIDGET_NAME = "Couple";
const SVG_KEY = "widgetSvg";
const NUDGE_ACTION = "SEND_NUDGE";
const RESULT_DURATION_MS = 3000;
const CAPTION_HEIGHT = 40;

function CoupleWidget({ svg, caption, colors, size }) {
  const imageHeight = Math.floor(
    Math.min(size.width / COUPLE_ASPECT_RATIO, size.height - CAPTION_HEIGHT),
  );
  return (
    <FlexWidget
      clickAction={svg ? NUDGE_ACTION : "OPEN_APP"}
      accessibilityLabel={caption}
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: "center",
        borderRadius: 22,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ flex: 1, justifyContent: "center" }}>
        <TextWidget
          text={caption}
          style={{ fontSize: 15, fontWeight: "800", color: colors.accent }}
        />
      </FlexWidget>
      {svg && (
        <SvgWidget
          svg={svg}
          style={{
            height: imageHeight,
            width: Math.floor(imageHeight * COUPLE_ASPECT_RATIO),
          }}
        />
      )}
    </FlexWidget>
  );
}

async function createLayouts(size, pairedCaption = WIDGET_CAPTIONS.ready) {
  const svg = await AsyncStorage.getItem(SVG_KEY);
  const caption = svg ? pairedCaption : WIDGET_CAPTIONS.unpaired;
  const props = { svg, caption, size };
  return {
    light: <CoupleWidget {...props} colors={getTheme("light").colors} />,
    dark: <CoupleWidget {...props} colors={getTheme("dark").colors} />,
  };
}

function redrawWidgets() {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: createLayouts,
  });
}

async function update({ svg }) {
  await AsyncStorage.setItem(SVG_KEY, svg);
  await redrawWidgets();
}

async function clear() {
  await AsyncStorage.removeItem(SVG_KEY);
  await redrawWidgets();
}

/** Resolves to the caption that reports the result. */
async function sendNudge() {
  try {
    const api = await createHeadlessApi();
    if (!api) return WIDGET_CAPTIONS.unpaired;
    await api.post("/nudges");
    return WIDGET_CAPTIONS.sent;
  } catch (error) {
    if (error.needsNetwork) return WIDGET_CAPTIONS.needsNetwork;
    if (error.status === 429) return WIDGET_CAPTIONS.rateLimited;
    if (isAccessRevoked(error)) await clear();
    return WIDGET_CAPTIONS.failed;
  }
}

async function handleWidgetTask({ widgetInfo, clickAction, renderWidget }) {
  if (clickAction === NUDGE_ACTION) {
    renderWidget(await createLayouts(widgetInfo, await sendNudge()));
    await new Promise((resolve) => setTimeout(resolve, RESULT_DURATION_MS));
  }
  renderWidget(await createLayouts(widgetInfo));
}

// At import, because the system can launch the app for the widget alone.
registerWidgetTaskHandler(handleWidgetTask);

// The task above sends each tap without opening the app, so onTap has nothing to report.
export const widget = { update, clear, onTap: () => () => {} };

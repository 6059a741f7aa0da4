import { Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  aspectRatio,
  containerBackground,
  font,
  foregroundStyle,
  padding,
  resizable,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { createWidget, widgetsDirectory } from "expo-widgets";
import { getTheme } from "#utils/theme";
import { WIDGET_CAPTIONS } from "#utils/widgetCaptions";
import { rasterizeSvg } from "./rasterizeSvg";

const APP_URL = "twomorrow://";
const NUDGE_URL = "twomorrow://nudge";

// The directive moves this function into the widget's own process, where it sees only its arguments.
function CoupleWidget(props, environment) {
  "widget";
  const colors = props.colors?.[environment.colorScheme ?? "light"];
  if (!colors) return <Text>Twomorrow</Text>;
  return (
    <VStack
      spacing={0}
      modifiers={[
        containerBackground(colors.surface, "widget"),
        widgetURL(props.url),
      ]}
    >
      <Spacer />
      <Text
        modifiers={[
          font({ size: 15, weight: "heavy", design: "rounded" }),
          foregroundStyle(colors.accent),
        ]}
      >
        {props.caption}
      </Text>
      <Spacer />
      {props.imageUri ? (
        <Image
          uiImage={props.imageUri}
          modifiers={[
            resizable(),
            aspectRatio({ contentMode: "fit" }),
            padding({ horizontal: 6 }),
          ]}
        />
      ) : null}
    </VStack>
  );
}

const coupleWidget = createWidget("Couple", CoupleWidget);
const imageFile = new File(widgetsDirectory, "couple.png");

function showSnapshot(props) {
  const colors = {
    light: getTheme("light").colors,
    dark: getTheme("dark").colors,
  };
  coupleWidget.updateSnapshot({ ...props, colors });
}

let latestSvg = null;

async function update({ svg }) {
  latestSvg = svg;
  const base64 = await rasterizeSvg(svg);
  // A sign-out or a newer picture may have come meanwhile.
  if (svg !== latestSvg) return;
  imageFile.write(base64, { encoding: "base64" });
  showSnapshot({
    caption: WIDGET_CAPTIONS.ready,
    imageUri: imageFile.uri,
    url: NUDGE_URL,
  });
}

async function clear() {
  latestSvg = null;
  showSnapshot({ caption: WIDGET_CAPTIONS.unpaired, url: APP_URL });
  if (imageFile.exists) imageFile.delete();
}

/** An iOS widget cannot use the network, so its tap opens the app with NUDGE_URL. */
function onTap(listener) {
  function handleUrl({ url }) {
    if (url !== NUDGE_URL) return;
    // Otherwise the next subscriber would read the same tap again.
    Linking.clearInitialURL();
    listener();
  }

  handleUrl({ url: Linking.getLinkingURL() });
  const subscription = Linking.addEventListener("url", handleUrl);
  return () => subscription.remove();
}

export const widget = { update, clear, onTap };

import { WebView } from "react-native-webview";

// Mapbox GL JS needs an https origin. This reserved name is never requested.
const PAGE_ORIGIN = "https://twomorrow.invalid";

export function MapFrame({ ref, html, onMessage, onFailure }) {
  return (
    <WebView
      ref={ref}
      source={{ html, baseUrl: `${PAGE_ORIGIN}/` }}
      // Links to other origins, such as the attribution, open in the system browser.
      originWhitelist={[PAGE_ORIGIN]}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}

import { useEffect, useImperativeHandle, useRef } from "react";

// The object that react-native-webview gives a page.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };
</script>`;

export function MapFrame({ ref, html, onMessage }) {
  const iframe = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => iframe.current.contentWindow.postMessage(text, "*"),
  }));

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === iframe.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframe}
      title="Map of your trips"
      srcDoc={html.replace("<head>", `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, border: 0 }}
    />
  );
}

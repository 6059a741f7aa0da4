import NetInfo from "@react-native-community/netinfo";
import { subscribeToAppState } from "#utils/appState";

// NetInfo's reachability check would poll a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribe(listener) {
  // isConnected is null while unknown, when a request may succeed.
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS reports no change to a suspended app, which could then stay offline.
  const unsubscribeAppState = subscribeToAppState((state) => {
    if (state === "active") NetInfo.refresh();
  });
  return () => {
    unsubscribeNetInfo();
    unsubscribeAppState();
  };
}

export const network = { subscribe };

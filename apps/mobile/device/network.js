import NetInfo from "@react-native-community/netinfo";

// NetInfo's reachability check would poll a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while unknown, when a request is worth trying.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};

import NetInfo from '@react-native-community/netinfo';

/** Returns an external store, `{subscribe, getIsOffline}`, of the connection state. */
export function createConnectivity() {
  // By default NetInfo polls a Google server on iOS. This must precede every other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOffline = false;

  return {
    getIsOffline: () => isOffline,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        isOffline = isConnected === false;
        listener();
      }),
  };
}

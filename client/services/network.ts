import { addEventListener, configure } from "@react-native-community/netinfo";

import type { NetworkService } from "@/services/types";

// By default NetInfo polls a Google URL. The app checks its own server instead.
configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  subscribeToState: (listener) =>
    addEventListener((state) =>
      listener({
        // null means unknown, which must not disable requests.
        isConnected: state.isConnected !== false,
        is2g: state.type === "cellular" && state.details?.cellularGeneration === "2g",
      }),
    ),
};

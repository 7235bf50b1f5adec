import { registerRootComponent } from "expo";

import { preloadIllustrations } from "./preloadIllustrations";
import { PreviewApp } from "./PreviewApp";
import { adaptReactNativeWeb } from "./reactNativeWeb";

adaptReactNativeWeb();
preloadIllustrations();
registerRootComponent(PreviewApp);

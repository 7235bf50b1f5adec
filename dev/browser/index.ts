import { registerRootComponent } from "expo";

import { PreviewApp } from "./PreviewApp";
import { adaptReactNativeWeb } from "./reactNativeWeb";

adaptReactNativeWeb();
registerRootComponent(PreviewApp);

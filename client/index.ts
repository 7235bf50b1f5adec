import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { nativeServices } from "@/nativeServices";
import { parseApiUrl } from "@/services/apiUrl";

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { apiUrl, services: nativeServices }));

import { App } from "@/App";
import { nativeServices } from "@/nativeServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { createSimulatedLocation } from "./simulatedLocation";
import { TestLoginPanel } from "./TestLoginPanel";

const API_PORT = 8000;

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
const apiUrl = `http://${metroUrl.hostname}:${API_PORT}`;
const services = { ...nativeServices, location: createSimulatedLocation() };

registerRootComponent(() =>
  createElement(App, { apiUrl, services }, createElement(TestLoginPanel)),
);

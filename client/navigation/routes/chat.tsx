import type { TabDefinition } from "@/navigation/types";

export const chatTabs: TabDefinition[] = [];

export const chatRoutes = <></>;

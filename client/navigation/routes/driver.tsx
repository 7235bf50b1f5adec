import type { TabDefinition } from "@/navigation/types";

export const driverTabs: TabDefinition[] = [];

export const driverRoutes = <></>;

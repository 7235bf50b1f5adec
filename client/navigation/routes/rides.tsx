import type { TabDefinition } from "@/navigation/types";

export const activityTabs: TabDefinition[] = [];

export const ridesRoutes = <></>;

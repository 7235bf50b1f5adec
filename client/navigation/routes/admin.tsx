import type { TabDefinition } from "@/navigation/types";

export const adminTabs: TabDefinition[] = [];

export const adminRoutes = <></>;

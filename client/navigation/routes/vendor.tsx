import type { TabDefinition } from "@/navigation/types";

export const vendorTabs: TabDefinition[] = [];

export const vendorRoutes = <></>;

export const marketRoutes = <></>;

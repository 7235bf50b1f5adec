export const foodRoutes = <></>;

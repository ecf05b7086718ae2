export const heroDetailRoutes = [];

export const matchLogRoutes = [];

export const gamesRoutes = [];

export const draftRoutes = [];

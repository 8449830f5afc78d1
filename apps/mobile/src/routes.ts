/** The route files, for expo-router. Both entry points use them, so they are not the default root. */
export const routeFiles = require.context('./app', true, /\.tsx$/);

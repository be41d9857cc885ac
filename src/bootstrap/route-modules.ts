/** Metro resolves `require.context` while bundling. */
export const routeModules = require.context('../app', true, /\.tsx?$/);

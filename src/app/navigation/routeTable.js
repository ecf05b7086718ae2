import {draftRoutes} from './routes/draftRoutes.js';
import {gamesRoutes} from './routes/gamesRoutes.js';
import {heroDetailRoutes} from './routes/heroDetailRoutes.js';
import {heroListRoutes} from './routes/heroListRoutes.js';
import {matchLogRoutes} from './routes/matchLogRoutes.js';
import {metaRoutes} from './routes/metaRoutes.js';
import {moreRoutes} from './routes/moreRoutes.js';
import {newsRoutes} from './routes/newsRoutes.js';

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {Function} component Converts React Navigation's props to the ids and callbacks that a screen takes.
 * @property {object} [options] Native stack options.
 * @property {number} [toastOffset] The height that a toast leaves free for the controls at the bottom of a stack route.
 * @property {Function} [tabIcon] Makes the route a bottom tab.
 */

/** @type {RouteDefinition[]} Tabs appear in this order. */
const ROUTES = [...metaRoutes, ...draftRoutes, ...heroListRoutes, ...heroDetailRoutes, ...newsRoutes, ...moreRoutes, ...gamesRoutes, ...matchLogRoutes];

export const TAB_ROUTES = ROUTES.filter((route) => route.tabIcon);
export const STACK_ROUTES = ROUTES.filter((route) => !route.tabIcon);

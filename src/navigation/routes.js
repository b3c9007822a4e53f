import { URL_PREFIX } from '@rebond/functions/domain/links';
import { features } from '../features';

export const TAB_ICONS = {
  Home: 'home',
  Matches: 'tennis',
  Tournaments: 'trophy',
  Ranking: 'podium',
  Profile: 'account-circle',
};

const routes = features.flatMap((feature) => feature.routes);

export const tabRoutes = Object.keys(TAB_ICONS).flatMap((tabName) =>
  routes.filter((route) => route.name === tabName),
);
export const stackRoutes = routes.filter((route) => !tabRoutes.includes(route));
export const publicRoutes = routes.filter((route) => route.isPublic);

function getLinkedScreens(linkedRoutes) {
  return Object.fromEntries(
    linkedRoutes.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]),
  );
}

export const linking = {
  prefixes: [URL_PREFIX],
  config: {
    // A screen opened by a link goes back to the tabs.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getLinkedScreens(tabRoutes) }, ...getLinkedScreens(stackRoutes) },
  },
};

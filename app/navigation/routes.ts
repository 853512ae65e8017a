import type { LinkingOptions } from '@react-navigation/native';

import { AUTH_ROUTES } from '@/app/auth/routes';
import { ESTIMATE_ROUTES } from '@/app/estimates/routes';
import { JOB_ROUTES } from '@/app/jobs/routes';
import { PRICE_ROUTES } from '@/app/prices/routes';
import { PRO_ROUTES } from '@/app/pro/routes';
import { SETTINGS_ROUTES } from '@/app/settings/routes';
import { TOOL_ROUTES } from '@/app/tools/routes';

import type { Routes, StackParams } from './types';

const ALL_ROUTES: Routes = {
  ...JOB_ROUTES,
  ...ESTIMATE_ROUTES,
  ...PRICE_ROUTES,
  ...TOOL_ROUTES,
  ...SETTINGS_ROUTES,
  ...PRO_ROUTES,
  ...AUTH_ROUTES,
};

const HOME_PATHS = {
  Welcome: '',
  Tabs: {
    screens: {
      Jobs: '',
      Estimates: 'estimates',
      Tools: 'tools',
      Costs: 'costs',
      Settings: 'settings',
    },
  },
};

export type HomeRoute = keyof typeof HOME_PATHS;

/** The screens that can open above `homeRoute`. */
export function getRoutes(homeRoute: HomeRoute): Routes {
  return homeRoute === 'Welcome' ? AUTH_ROUTES : ALL_ROUTES;
}

/** `initialRouteName` puts the home screen under a linked screen, so that Back always works. */
export function createLinkingOptions(homeRoute: HomeRoute): LinkingOptions<StackParams> {
  const paths = Object.entries(getRoutes(homeRoute)).map(([name, route]) => [name, route.path]);
  return {
    prefixes: ['chalkbid://'],
    config: {
      initialRouteName: homeRoute,
      screens: { [homeRoute]: HOME_PATHS[homeRoute], ...Object.fromEntries(paths) },
    },
  };
}

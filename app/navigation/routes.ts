import type { LinkingOptions } from '@react-navigation/native';

import { getAuthRoutes } from '@/app/auth/routes';
import { ESTIMATE_ROUTES } from '@/app/estimates/routes';
import { JOB_ROUTES } from '@/app/jobs/routes';
import { PRICE_ROUTES } from '@/app/prices/routes';
import { PRO_ROUTES } from '@/app/pro/routes';
import { SETTINGS_ROUTES } from '@/app/settings/routes';
import { TOOL_ROUTES } from '@/app/tools/routes';
import type { Session } from '@/store/sessionState';

import type { Routes, StackParams } from './types';

const WORK_ROUTES: Routes = {
  ...JOB_ROUTES,
  ...ESTIMATE_ROUTES,
  ...PRICE_ROUTES,
  ...TOOL_ROUTES,
  ...SETTINGS_ROUTES,
  ...PRO_ROUTES,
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

export function getHomeRoute({ mode }: Session): keyof typeof HOME_PATHS {
  return mode === 'welcome' ? 'Welcome' : 'Tabs';
}

/** The screens that can open above the home screen. An open screen closes once it is left out. */
export function getRoutes(session: Session): Routes {
  return { ...(session.mode !== 'welcome' && WORK_ROUTES), ...getAuthRoutes(session) };
}

/** `initialRouteName` puts the home screen under a linked screen, so that Back always works. */
export function createLinkingOptions(session: Session): LinkingOptions<StackParams> {
  const homeRoute = getHomeRoute(session);
  const paths = Object.entries(getRoutes(session)).map(([name, route]) => [name, route.path]);
  return {
    prefixes: ['chalkbid://'],
    config: {
      initialRouteName: homeRoute,
      screens: { [homeRoute]: HOME_PATHS[homeRoute], ...Object.fromEntries(paths) },
    },
  };
}

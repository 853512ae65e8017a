import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '@/app/Root';
import type { AppServices } from '@/context/services';

import { getDevApiUrl } from './devApiUrl';

const services: AppServices = { apiUrl: getDevApiUrl() };

function DevApp(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(DevApp);

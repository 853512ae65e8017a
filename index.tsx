import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '@/app/Root';
import type { AppServices } from '@/context/services';
import { getApiUrl } from '@/device/apiUrl';

const services: AppServices = { apiUrl: getApiUrl() };

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);

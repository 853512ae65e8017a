import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '@/app/Root';
import type { AppServices } from '@/context/services';
import { getApiUrl } from '@/device/apiUrl';
import { storeBilling } from '@/storefront';

const services: AppServices = { apiUrl: getApiUrl(), billing: storeBilling };

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);

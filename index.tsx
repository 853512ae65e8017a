import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '@/app/Root';
import type { AppServices } from '@/context/services';
import { getApiUrl } from '@/device/apiUrl';
import { useOfflineSupport } from '@/hooks/core/useOfflineSupport';
import { storeBilling } from '@/storefront';

const services: AppServices = { apiUrl: getApiUrl(), billing: storeBilling };

function App(): ReactElement {
  useOfflineSupport();
  return <Root services={services} />;
}

registerRootComponent(App);

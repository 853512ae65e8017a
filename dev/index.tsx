import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '@/app/Root';
import type { AppServices } from '@/context/services';

import { getDevApiUrl } from './devApiUrl';
import { createLocalBilling } from './localBilling';
import { askPurchaseOutcome, PurchaseSheet } from './PurchaseSheet';

const services: AppServices = {
  apiUrl: getDevApiUrl(),
  billing: createLocalBilling(askPurchaseOutcome),
};

function DevApp(): ReactElement {
  return (
    <>
      <Root services={services} />
      <PurchaseSheet />
    </>
  );
}

registerRootComponent(DevApp);

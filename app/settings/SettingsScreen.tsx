import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountSection } from '@/app/auth/AccountSection';
import type { TabScreenProps } from '@/app/navigation/types';
import { ProSection } from '@/app/pro/ProSection';
import { MenuRow } from '@/components/data/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { COMPANY_ID } from '@/models/company';
import { formatEstimateNumber } from '@/rules/estimateNumbers';
import { selectNextSequenceNumber } from '@/store/estimateSelectors';
import { selectCompany } from '@/store/selectors';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const company = useStoreSelector(selectCompany);
  const nextNumber = formatEstimateNumber(
    company.estimatePrefix,
    useStoreSelector(selectNextSequenceNumber),
  );

  return (
    <Screen title="Settings">
      <ScrollArea>
        <Section title="Your business">
          <MenuRow
            icon="storefront"
            label="Company profile"
            detail={company.name || 'Name, logo, address, currency and tax'}
            accessory={<PendingPill rowId={COMPANY_ID} />}
            onPress={() => navigation.navigate('CompanyProfile')}
          />
          <MenuRow
            icon="sell"
            label="Price list"
            detail="Work and materials that you price often"
            onPress={() => navigation.navigate('PriceList')}
          />
          <MenuRow
            icon="description"
            label="Documents"
            detail="Language, paper, title and terms"
            onPress={() => navigation.navigate('DocumentSettings')}
          />
          <MenuRow
            icon="tag"
            label="Estimate numbers"
            detail={`Next: ${nextNumber}`}
            onPress={() => navigation.navigate('EstimateNumbers')}
          />
        </Section>
        <AccountSection />
        <ProSection />
        <AppText variant="detail" tone="muted" align="center">
          Chalkbid {Constants.expoConfig?.version}
        </AppText>
      </ScrollArea>
    </Screen>
  );
}

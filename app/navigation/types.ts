import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { LimitName } from '@/rules/limits';

export type TabParams = {
  /** `jobId` is the job shown beside the list on a tablet. */
  Jobs: { jobId?: string } | undefined;
  Estimates: undefined;
  Tools: undefined;
  Costs: undefined;
  Settings: undefined;
};

/** Params are strings, because in a browser they are part of the address. */
export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  JobDetail: { jobId: string };
  /** A new job takes its customer from the job `customerJobId`. */
  JobForm: { jobId?: string; customerJobId?: string } | undefined;

  /** For an estimate that is not saved yet, `estimateId` is unused so far and `jobId` is set. */
  EstimateEditor: { estimateId: string; jobId?: string };
  EstimatePreview: { estimateId: string; versionId?: string };
  EstimateTerms: { estimateId: string; jobId: string };
  ReorderLines: { estimateId: string; itemId?: string };

  PriceList: undefined;
  PriceItemForm: { priceItemId?: string } | undefined;

  ToolDetail: { toolId: string };
  ToolForm: { toolId?: string } | undefined;
  ServiceRecordForm: { toolId: string; recordId?: string };

  CompanyProfile: undefined;
  DocumentSettings: undefined;
  EstimateNumbers: undefined;
  Upgrade: { limit?: LimitName } | undefined;

  SignIn: { reason?: 'expired' } | undefined;
  CreateAccount: undefined;
  ForgotPassword: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** The stack screens of one area, each with its address. */
export type Routes = {
  [Name in keyof StackParams]?: { path: string; component: ComponentType<ScreenProps<Name>> };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}

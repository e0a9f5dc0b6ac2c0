import type { CalendarDate, TransactionType, YearMonth } from '@homnay/contracts';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation requires type aliases. */
export type TabParamList = {
  Home: undefined;
  Money: { month: YearMonth } | undefined;
  Chat: undefined;
  Water: undefined;
  Calendar: { date: CalendarDate } | undefined;
};

/** An editor without an id creates a record. */
export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `walletId` preselects the wallet of a new transaction. */
  TransactionEditor: { transactionId?: string; walletId?: string | null } | undefined;
  Wallets: undefined;
  WalletEditor: { walletId: string } | undefined;
  Categories: undefined;
  CategoryEditor: { kind: TransactionType; categoryId?: string };
  Budgets: { month: YearMonth };
  BudgetEditor: { month: YearMonth; categoryId?: string };
  ScanReview: { scanId: string };
  ScanSplit: { scanId: string };
  WaterSettings: undefined;
  /** `date` is the edited occurrence's start date, or the day of a new event. */
  EventEditor: { eventId?: string; date?: CalendarDate };
  LoveCounter: undefined;
  LoveCounterSetup: undefined;
  MemoryEditor: { memoryId: string } | undefined;
  Paywall: undefined;
  Settings: undefined;
  ProfileEditor: undefined;
};

export type SignInParamList = {
  Welcome: undefined;
  SignIn: { email: string };
  CheckMail: { email: string };
};
/* eslint-enable @typescript-eslint/consistent-type-definitions */

export type RootScreenProps<Route extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Route
>;

export type SignInScreenProps<Route extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootScreenProps<keyof RootParamList>
>;

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootParamList } from '../routes';
import { BudgetEditorScreen } from '../screens/BudgetEditorScreen';
import { BudgetsScreen } from '../screens/BudgetsScreen';
import { CategoriesScreen } from '../screens/CategoriesScreen';
import { CategoryEditorScreen } from '../screens/CategoryEditorScreen';
import { EventEditorScreen } from '../screens/EventEditorScreen';
import { LoveCounterScreen } from '../screens/LoveCounterScreen';
import { LoveCounterSetupScreen } from '../screens/LoveCounterSetupScreen';
import { MemoryEditorScreen } from '../screens/MemoryEditorScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { ScanReviewScreen } from '../screens/ScanReviewScreen';
import { ScanSplitScreen } from '../screens/ScanSplitScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TransactionEditorScreen } from '../screens/TransactionEditorScreen';
import { WalletEditorScreen } from '../screens/WalletEditorScreen';
import { WalletsScreen } from '../screens/WalletsScreen';
import { WaterSettingsScreen } from '../screens/WaterSettingsScreen';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TransactionEditor" component={TransactionEditorScreen} />
        <Stack.Screen name="Wallets" component={WalletsScreen} />
        <Stack.Screen name="WalletEditor" component={WalletEditorScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
        <Stack.Screen name="Budgets" component={BudgetsScreen} />
        <Stack.Screen name="BudgetEditor" component={BudgetEditorScreen} />
        <Stack.Screen name="ScanReview" component={ScanReviewScreen} />
        <Stack.Screen name="ScanSplit" component={ScanSplitScreen} />
        <Stack.Screen name="WaterSettings" component={WaterSettingsScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="LoveCounter" component={LoveCounterScreen} />
        <Stack.Screen name="LoveCounterSetup" component={LoveCounterSetupScreen} />
        <Stack.Screen name="MemoryEditor" component={MemoryEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}

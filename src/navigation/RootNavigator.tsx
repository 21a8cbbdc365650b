import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ForgotPasswordScreen } from '../features/auth/screens/ForgotPasswordScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { SignUpScreen } from '../features/auth/screens/SignUpScreen';
import { StartupScreen } from '../features/auth/screens/StartupScreen';
import { CustomerScreen } from '../features/customers/screens/CustomerScreen';
import { OrderEditorScreen } from '../features/orders/screens/OrderEditorScreen';
import { PaymentsScreen } from '../features/payments/screens/PaymentsScreen';
import { SalesScreen } from '../features/sales/screens/SalesScreen';
import { ShopSetupScreen } from '../features/shopSetup/screens/ShopSetupScreen';
import { selectSessionStatus, useAppSelector } from '../store';
import type { RootStackParamList } from './routes';
import { SectionNavigator } from './SectionNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const sessionStatus = useAppSelector(selectSessionStatus);

  if (sessionStatus === 'loading' || sessionStatus === 'loadingShop') {
    return <StartupScreen />;
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {sessionStatus === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Group>
      )}
      {sessionStatus === 'needsShop' && (
        <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
      )}
      {sessionStatus === 'signedIn' && (
        <Stack.Group>
          <Stack.Screen name="Sections" component={SectionNavigator} />
          <Stack.Screen name="Customer" component={CustomerScreen} />
          <Stack.Screen name="Payments" component={PaymentsScreen} />
          <Stack.Screen name="Sales" component={SalesScreen} />
          <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CreateRecoveryCodeScreen } from '../screens/CreateRecoveryCodeScreen';
import { EncryptionSetupScreen } from '../screens/EncryptionSetupScreen';

const Stack = createNativeStackNavigator();

// The route names differ from those in `encryptionScreens`, because the navigator
// that replaces this one inherits every open route whose name it knows.
export function SetupStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EncryptionSetup" component={EncryptionSetupScreen} />
      <Stack.Screen
        name="SetupRecoveryCode"
        component={CreateRecoveryCodeScreen}
      />
    </Stack.Navigator>
  );
}

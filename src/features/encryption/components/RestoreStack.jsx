import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { KeyResetScreen } from '../screens/KeyResetScreen';
import { RestoreByCodeScreen } from '../screens/RestoreByCodeScreen';
import { RestoreByTransferScreen } from '../screens/RestoreByTransferScreen';

const Stack = createNativeStackNavigator();

export function RestoreStack({ renderOptionsScreen }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Restore">{renderOptionsScreen}</Stack.Screen>
      <Stack.Screen name="RestoreByCode" component={RestoreByCodeScreen} />
      <Stack.Screen
        name="RestoreByTransfer"
        component={RestoreByTransferScreen}
      />
      <Stack.Screen name="KeyReset" component={KeyResetScreen} />
    </Stack.Navigator>
  );
}

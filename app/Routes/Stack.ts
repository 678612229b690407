import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParams } from '@Types/routes';

export const Stack = createNativeStackNavigator<StackParams>();

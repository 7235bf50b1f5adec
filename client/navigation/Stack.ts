import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootStackParamList } from "@/navigation/types";

export const Stack = createNativeStackNavigator<RootStackParamList>();

// Screens draw their own headers, which follow the app's font and direction.
export const STACK_SCREEN_OPTIONS = { headerShown: false };

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';

/** Android's threshold for a large screen, in dp. */
const TABLET_MIN_SIDE_LENGTH = 600;

const { width, height } = Dimensions.get('screen');

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // A phone is tilted to scan, and its landscape height fits neither the cart nor a keypad.
  orientation: Math.min(width, height) < TABLET_MIN_SIDE_LENGTH ? 'portrait_up' : 'default',
};

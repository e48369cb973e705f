// Jest loads this in place of the app's style sheet.
import { StyleSheet } from 'nativewind';
// Under test, NativeWind leaves `className` unconnected until this is imported.
import 'react-native-css-interop/dist/runtime/components';

export const phoneStyles = jest.requireActual(process.env.SATLIGHT_PHONE_STYLES);

StyleSheet.registerCompiled(phoneStyles);

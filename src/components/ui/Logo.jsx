import { Image } from 'expo-image';

import logo from '../../../assets/logo.png';

export function Logo({ size }) {
  return (
    <Image source={logo} accessibilityLabel="Satlight" style={{ width: size, height: size }} />
  );
}

import type { ReactNode } from 'react';
import { Image } from 'react-native';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/images/logo.png')}
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}

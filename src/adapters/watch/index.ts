// Metro resolves index.ios.ts on iOS, so no other bundle contains react-native-watch-connectivity.
export { createUnsupportedWatchLink as createDeviceWatchLink } from './unsupportedWatchLink';

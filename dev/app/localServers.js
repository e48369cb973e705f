import Constants from 'expo-constants';

// Browser tests set the global, so that one web build can serve a backend on any ports.
export const { projectId, dataSpace, ports } =
  globalThis.SATLIGHT_LOCAL_BACKEND ?? JSON.parse(process.env.EXPO_PUBLIC_LOCAL_BACKEND);

const appHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;

// The servers run where the app came from. They listen on IPv4 only, and localhost may mean IPv6.
export const host = appHost === 'localhost' ? '127.0.0.1' : appHost;

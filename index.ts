import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './app/create-app';

const serverOrigin = Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_SERVER_URL;
if (serverOrigin === undefined) throw new Error('Set EXPO_PUBLIC_SERVER_URL when building for phones.');

registerRootComponent(createApp({ serverOrigin }));

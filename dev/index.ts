import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@app/create-app';
import { liveRoom } from './live-room';
import { push } from './push';

// The API runs on the computer that serves this bundle. An exported build is served by the API itself.
const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const serverOrigin = __DEV__ ? `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT}` : '';

registerRootComponent(createApp({ serverOrigin, push, liveRoom }));

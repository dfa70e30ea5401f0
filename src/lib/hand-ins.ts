import type { AxiosAdapter } from 'axios';
import { createContext, use } from 'react';
import type { LiveRoom } from './live-room';
import type { PushGateway } from './push-gateway';

/** What an entry point gives the app. */
export type HandIns = {
  /** Empty on the web, where the app and the API share an origin. */
  serverOrigin: string;
  push?: PushGateway;
  liveRoom?: LiveRoom;
  httpAdapter?: AxiosAdapter;
};

export const HandInsContext = createContext<HandIns>({ serverOrigin: '' });

export const useHandIns = (): HandIns => use(HandInsContext);

import { alerts } from './alerts';
import { createLocalGateway } from './local-gateway';

export const push = createLocalGateway(alerts);

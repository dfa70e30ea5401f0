import type { PushGateway } from '@/lib/push-gateway';

export const push: PushGateway | undefined = undefined;

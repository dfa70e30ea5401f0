import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { version } from '../package.json';
import { features } from './features';
import { guardRoutes } from './features/auth/auth.guard';
import type { Api } from './lib/feature';
import { answerError, notFound, Refusal } from './lib/refusal';
import type { Services } from './lib/services';

const BODY_LIMIT_BYTES = 256 * 1024;

// Built once. @fastify/helmet rebuilds this middleware for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'https:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: 'same-site' },
});

async function registerApi(api: Api, services: Services): Promise<void> {
  guardRoutes(api, services);
  await api.register(rateLimit, {
    max: services.settings.REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: () =>
      new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.'),
  });
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => api.swagger());
  for (const routes of features.flatMap((feature) => feature.routes ?? [])) {
    await api.register(async (scope: Api) => routes(scope, services));
  }
}

/** `extend` adds what is not the API: the web app in production, the mailbox in development. */
export async function buildApp(
  services: Services,
  extend?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: services.settings.TRUST_PROXY,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, since its address can hold a searched name.
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(cookie);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Plumbline', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await extend?.(app);
  await app.register((api: Api) => registerApi(api, services), { prefix: '/api' });
  return app;
}

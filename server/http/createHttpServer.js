import {SECOND} from '@earshot/contract/time';
import helmet from '@fastify/helmet';
import Fastify, {LogController} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {pageSender} from '../pages/pageSender.js';
import {sendJsonError} from './errorHandler.js';
import {logCall} from './logging.js';
import {notFound} from './refusals.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const UPLOAD_TIMEOUT = 30 * SECOND;

// Our pages load only our own files, and their scripts can call no one.
const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    scriptSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// Many clients name JSON as the type even of a call that has no body.
const allowEmptyJsonBodies = app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
};

// A call that was under way when shutdown began would otherwise leave its
// connection open, and the server waiting for it.
const hangUpWhenStopping = app => {
  let isStopping = false;
  app.addHook('preClose', async () => {
    isStopping = true;
  });
  app.addHook('onResponse', async () => {
    if (isStopping) {
      app.server.closeIdleConnections();
    }
  });
};

// A browser asks for HTML by name when it opens an address. API clients do not.
const wantsPage = ({headers}) => headers.accept?.includes('text/html');

const createHttpServer = async (settings, logger) => {
  const sendNotFoundPage = pageSender(settings, 'notFound', 'Page not found');
  const refuseAddress = (error, request, reply) =>
    wantsPage(request)
      ? sendNotFoundPage(reply.code(404))
      : sendJsonError(error, request, reply);

  const app = Fastify({
    https: settings.tls,
    trustProxy: settings.trustedProxy,
    // People type our pages' addresses from slides and posters.
    routerOptions: {caseSensitive: false, ignoreTrailingSlash: true},
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT,
    logger,
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: refuseAddress,
    // A call that arrives during shutdown is still answered in full.
    return503OnClosing: false,
  });
  await app.register(helmet, {contentSecurityPolicy});
  allowEmptyJsonBodies(app);
  hangUpWhenStopping(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler((request, reply) =>
    refuseAddress(
      notFound('There is nothing at this address.'),
      request,
      reply,
    ),
  );
  // A phone's HTTP cache is not encrypted, and outlasts a deleted account.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', logCall);
  return app;
};

export {createHttpServer};

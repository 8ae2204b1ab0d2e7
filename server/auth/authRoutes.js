import {
  forgotPasswordSchema,
  loginSchema,
  resetPasswordSchema,
  signupSchema,
} from '@earshot/contract/account';
import {z} from 'zod';
import {limitByAddress} from '../rateLimits/rateLimits.js';
import {mailResetCode, resetPassword} from './passwordReset.js';
import {logInWithPassword} from './passwords.js';
import {resetPageRoutes} from './resetPageRoutes.js';
import {endSession, refreshSession, startSession} from './sessions.js';
import {refuseUnderAge, signUp} from './signup.js';

const refreshSchema = z.object({refreshToken: z.string()});

const authRoutes = async (app, context) => {
  // A whole venue shares one address's allowance, so a call is counted only
  // once its body has passed the checks that cost us nothing.
  const preHandler = limitByAddress(context, 'signIn');

  app.post(
    '/auth/signup',
    {
      schema: {body: signupSchema},
      preHandler: [
        async ({body}) => refuseUnderAge(body, context.clock.now()),
        limitByAddress(context, 'signup'),
      ],
    },
    ({body}) => signUp(context, body),
  );

  app.post('/auth/login', {preHandler, schema: {body: loginSchema}}, ({body}) =>
    logInWithPassword(context, body),
  );

  app.post('/auth/refresh', {schema: {body: refreshSchema}}, ({body}) =>
    refreshSession(context, body.refreshToken),
  );

  app.post('/auth/logout', {schema: {body: refreshSchema}}, async ({body}) => {
    await endSession(context, body.refreshToken);
    return {};
  });

  app.post(
    '/auth/password/forgot',
    {preHandler, schema: {body: forgotPasswordSchema}},
    async ({body}) => {
      await mailResetCode(context, body);
      return {};
    },
  );

  app.post(
    '/auth/password/reset',
    {preHandler, schema: {body: resetPasswordSchema}},
    async ({body}) => {
      const user = await resetPassword(context, body);
      return startSession(context, user.id);
    },
  );

  app.register(resetPageRoutes, context);
};

export {authRoutes};

import {
  forgotPasswordSchema,
  loginSchema,
  resetPasswordSchema,
  signupSchema,
} from '@earshot/contract/account';
import {z} from 'zod';
import {createAccount} from '../account/accounts.js';
import {limitByAddress} from '../rateLimits/rateLimits.js';
import {mailResetCode, resetPassword} from './passwordReset.js';
import {logInWithPassword} from './passwords.js';
import {endSession, refreshSession, startSession} from './sessions.js';

const refreshSchema = z.object({refreshToken: z.string()});

const authRoutes = async (app, context) => {
  const onRequest = limitByAddress(context, 'signIn');

  app.post(
    '/auth/signup',
    {
      onRequest: limitByAddress(context, 'signup'),
      schema: {body: signupSchema},
    },
    async ({body}) => {
      const user = await createAccount(context, body);
      return startSession(context, user.id);
    },
  );

  app.post('/auth/login', {onRequest, schema: {body: loginSchema}}, ({body}) =>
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
    {onRequest, schema: {body: forgotPasswordSchema}},
    async ({body}) => {
      await mailResetCode(context, body.email);
      return {};
    },
  );

  app.post(
    '/auth/password/reset',
    {onRequest, schema: {body: resetPasswordSchema}},
    async ({body}) => {
      const user = await resetPassword(context, body);
      return startSession(context, user.id);
    },
  );
};

export {authRoutes};

import {
  forgotPasswordSchema,
  resetPasswordSchema,
} from '@earshot/contract/account';
import formbody from '@fastify/formbody';
import {randomUUID} from 'node:crypto';
import {pageSender} from '../pages/pageSender.js';
import {mailResetCode, resetPassword} from './passwordReset.js';
import {formRoute} from './webForms.js';

// Password reset for someone with no app. Each form carries a request id, so
// that sending it twice does what sending it once does.
const resetPageRoutes = async (app, context) => {
  const {settings} = context;
  const askForEmail = pageSender(
    settings,
    'forgotPassword',
    'Reset your password',
  );
  const askForCode = pageSender(
    settings,
    'newPassword',
    'Choose a new password',
  );
  const sendDone = pageSender(settings, 'passwordChanged', 'Password changed');

  await app.register(formbody);

  app.get('/reset-password', (request, reply) =>
    askForEmail(reply, {typed: {requestId: randomUUID()}}),
  );

  app.post(
    '/reset-password',
    formRoute(context, {
      schema: forgotPasswordSchema,
      sendForm: askForEmail,
      onSubmit: async (form, reply) => {
        await mailResetCode(context, form);
        return askForCode(reply, {
          typed: {email: form.email, requestId: randomUUID()},
        });
      },
    }),
  );

  // For someone whose browser closed the form while they read their mail.
  app.get('/new-password', (request, reply) =>
    askForCode(reply, {typed: {requestId: randomUUID()}}),
  );

  app.post(
    '/new-password',
    formRoute(context, {
      schema: resetPasswordSchema,
      sendForm: askForCode,
      onSubmit: async (form, reply) => {
        await resetPassword(context, form);
        return sendDone(reply);
      },
    }),
  );
};

export {resetPageRoutes};

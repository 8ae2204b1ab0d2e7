import {deleteWordSchema, loginSchema} from '@earshot/contract/account';
import formbody from '@fastify/formbody';
import {z} from 'zod';
import {userOfCredentials} from '../auth/passwords.js';
import {startErrorReply} from '../http/errorHandler.js';
import {pageSender} from '../pages/pageSender.js';
import {limitByAddress} from '../rateLimits/rateLimits.js';
import {deleteAccount} from './accounts.js';

const formSchema = loginSchema.extend({confirmation: deleteWordSchema});

// What a refused form shows again. The password is never sent back.
const typedSchema = z
  .object({email: z.string(), confirmation: z.string()})
  .catch({});

const deletePageRoutes = async (app, context) => {
  const {settings} = context;
  const sendForm = pageSender(settings, 'deleteAccount', 'Delete your account');
  const sendDone = pageSender(settings, 'accountDeleted', 'Account deleted');

  await app.register(formbody);
  app.setErrorHandler((error, {body}, reply) => {
    const {message} = startErrorReply(error, reply);
    sendForm(reply, {typed: typedSchema.parse(body), problem: message});
  });

  app.get('/delete-account', (request, reply) => sendForm(reply));

  app.post(
    '/delete-account',
    {preHandler: limitByAddress(context, 'signIn')},
    async ({body}, reply) => {
      const form = formSchema.safeParse(body);
      if (!form.success) {
        return sendForm(reply.code(400), {
          typed: typedSchema.parse(body),
          errors: z.flattenError(form.error).fieldErrors,
        });
      }
      await deleteAccount(context, await userOfCredentials(context, form.data));
      return sendDone(reply);
    },
  );
};

export {deletePageRoutes};

import {deleteWordSchema, loginSchema} from '@earshot/contract/account';
import formbody from '@fastify/formbody';
import {formRoute} from '../auth/webForms.js';
import {pageSender} from '../pages/pageSender.js';
import {deleteAccountByPassword} from './deletion.js';

const deletePageRoutes = async (app, context) => {
  const {settings} = context;
  const sendForm = pageSender(settings, 'deleteAccount', 'Delete your account');
  const sendDone = pageSender(settings, 'accountDeleted', 'Account deleted');

  await app.register(formbody);

  app.get('/delete-account', (request, reply) => sendForm(reply));

  app.post(
    '/delete-account',
    formRoute(context, {
      schema: loginSchema.extend({confirmation: deleteWordSchema}),
      sendForm,
      onSubmit: async (form, reply) => {
        await deleteAccountByPassword(context, form);
        return sendDone(reply);
      },
    }),
  );
};

export {deletePageRoutes};

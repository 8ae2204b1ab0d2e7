import {changePasswordSchema} from '@earshot/contract/account';
import {changePassword} from '../auth/passwords.js';
import {requireUser} from '../auth/requireUser.js';
import {deleteAccount} from './deletion.js';

const accountRoutes = async (app, context) => {
  app.addHook('onRequest', requireUser(context));

  app.get('/account', async ({user: {email, role}}) => ({email, role}));

  app.post(
    '/account/password',
    {schema: {body: changePasswordSchema}},
    async ({user, body}) => {
      await changePassword(context, user, body);
      return {};
    },
  );

  app.post('/account/organiser', async ({user}) => {
    await context.database.query(
      "UPDATE users SET role = 'organiser' WHERE id = $1",
      [user.id],
    );
    return {role: 'organiser'};
  });

  app.delete('/account', async ({user}) => {
    await deleteAccount(context, user);
    return {};
  });
};

export {accountRoutes};

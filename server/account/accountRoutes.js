import {requireUser} from '../auth/requireUser.js';
import {deleteAccount, makeOrganiser} from './accounts.js';

const accountRoutes = async (app, context) => {
  app.addHook('onRequest', requireUser(context));

  app.post('/account/organiser', async ({user}) => {
    await makeOrganiser(context, user);
    return {role: 'organiser'};
  });

  app.delete('/account', async ({user}) => {
    await deleteAccount(context, user);
    return {};
  });
};

export {accountRoutes};

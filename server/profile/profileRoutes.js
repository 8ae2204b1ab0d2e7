import {syncedProfileSchema} from '@earshot/contract/profile';
import {requireUser} from '../auth/requireUser.js';
import {readProfile, saveProfile} from './profiles.js';

const profileRoutes = async (app, context) => {
  app.addHook('onRequest', requireUser(context));

  app.get('/profile', ({user}) => readProfile(context, user));

  app.put(
    '/profile',
    {schema: {body: syncedProfileSchema}},
    async ({user, body}) => {
      await saveProfile(context, user, body);
      return readProfile(context, user);
    },
  );
};

export {profileRoutes};

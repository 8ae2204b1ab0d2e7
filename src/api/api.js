import {createAccountApi} from './accountApi';
import {createAssistantApi} from './assistantApi';
import {createClient} from './client';
import {createEventApi} from './eventApi';
import {createReportApi} from './reportApi';

// Every call that the app makes to our server. docs/api.md describes them.
const createApi = ({server, keystore, crypto, clock}, onSessionRefused) => {
  const client = createClient(
    {server, keystore, crypto, clock},
    onSessionRefused,
  );
  return {
    session: client.session,
    ...createAccountApi(client),
    ...createEventApi(client),
    ...createReportApi(client),
    ...createAssistantApi(client, {server, clock}),
  };
};

export {createApi};

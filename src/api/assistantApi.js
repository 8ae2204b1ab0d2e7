import {Unreachable} from './apiErrors';
import {DailyLimitReached, askOverSocket} from './assistantSocket';

const createAssistantApi = ({call, session}, {server, clock}) => ({
  getAssistantQuota: () => call('GET', '/assistant/quota'),

  askAssistant: (text, onProgress) =>
    session
      .withAccessToken(accessToken =>
        askOverSocket({server, clock}, {accessToken, text, onProgress}),
      )
      .catch(error => {
        throw error instanceof DailyLimitReached
          ? error
          : new Unreachable('Assistant unavailable, try later', {cause: error});
      }),
});

export {createAssistantApi};

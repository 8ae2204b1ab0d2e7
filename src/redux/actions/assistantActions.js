import {limits} from '@earshot/contract/limits';
import {DailyLimitReached} from '../../api/assistantSocket';
import {newUuid} from '../../crypto/keys';
import {UserFacingError} from '../../utils/userFacingError';
import {
  assistantSlice,
  selectQuestionsLeft,
} from '../reducers/assistantReducer';
import {save} from './storageActions';

const LIMIT_MESSAGE = `You have reached the limit of ${limits.questionsPerDay} questions a day. The count starts again at midnight UTC.`;

const {answered, ranOut} = assistantSlice.actions;

const askAssistant =
  (text, onProgress) =>
  async (dispatch, getState, {api, clock, crypto}) => {
    const now = clock.now();
    if (selectQuestionsLeft(getState(), now) === 0) {
      throw new UserFacingError(LIMIT_MESSAGE);
    }
    const said = (role, words) => ({
      id: newUuid(crypto),
      role,
      text: words,
      createdAt: now,
    });
    try {
      const {reply, remaining} = await api.askAssistant(text, onProgress);
      const exchange = {
        question: said('user', text),
        reply: said('assistant', reply),
      };
      await dispatch(
        save(assistantSlice, answered({...exchange, remaining, now})),
      );
    } catch (error) {
      // The questions were used up on another phone.
      if (error instanceof DailyLimitReached) {
        await dispatch(save(assistantSlice, ranOut(now)));
        throw new UserFacingError(LIMIT_MESSAGE);
      }
      throw error;
    }
  };

export {askAssistant};

import {DailyLimitReached} from '../../api/assistantSocket';
import {newUuid} from '../../crypto/keys';
import {assistantSlice, selectQuota} from '../reducers/assistantReducer';
import {save, saveIfChanged} from './storageActions';

const {answered, counted} = assistantSlice.actions;

// Only the server knows of questions asked on another phone, or of one whose
// reply was cut off. Without its answer, the stored count stands.
const refreshQuota =
  () =>
  async (dispatch, getState, {api, clock, log}) => {
    const quotaBefore = selectQuota(getState());
    try {
      const {remaining} = await api.getAssistantQuota();
      // A reply that came meanwhile has brought a newer count.
      if (selectQuota(getState()) === quotaBefore) {
        await dispatch(
          saveIfChanged(assistantSlice, counted({remaining, now: clock.now()})),
        );
      }
    } catch (error) {
      log.error('The count of questions was not fetched', error);
    }
  };

// Resolves to false if today's questions turn out to be used up.
const askAssistant =
  (question, onProgress) =>
  async (dispatch, getState, {api, clock, crypto}) => {
    const now = clock.now();
    const newMessage = (role, text) => ({
      id: newUuid(crypto),
      role,
      text,
      createdAt: now,
    });
    try {
      const {reply, remaining} = await api.askAssistant(question, onProgress);
      const exchange = {
        question: newMessage('user', question),
        reply: newMessage('assistant', reply),
      };
      await dispatch(
        save(assistantSlice, answered({...exchange, remaining, now})),
      );
      return true;
    } catch (error) {
      if (error instanceof DailyLimitReached) {
        await dispatch(save(assistantSlice, counted({remaining: 0, now})));
        return false;
      }
      dispatch(refreshQuota());
      throw error;
    }
  };

export {askAssistant, refreshQuota};

import {limits} from '@earshot/contract/limits';
import {utcDay} from '@earshot/contract/time';
import {storedAssistant} from '../../storage/assistantStorage';
import {createStoredSlice} from './storedSlice';

// Five full days of questions and replies.
const HISTORY_LENGTH = 200;

const quotaAfter = ({remaining, now}) => ({
  date: utcDay(now),
  used: limits.questionsPerDay - remaining,
});

const assistantSlice = createStoredSlice({
  name: 'assistant',
  stored: storedAssistant,
  reducers: {
    answered: (state, {payload}) => ({
      messages: [payload.reply, payload.question, ...state.messages].slice(
        0,
        HISTORY_LENGTH,
      ),
      quota: quotaAfter(payload),
    }),
    counted: (state, {payload}) => ({...state, quota: quotaAfter(payload)}),
  },
  selectors: {
    selectAssistantMessages: state => state.messages,
    selectQuota: state => state.quota,
    selectQuestionsLeft: ({quota}, now) =>
      limits.questionsPerDay - (quota.date === utcDay(now) ? quota.used : 0),
  },
});

const {selectAssistantMessages, selectQuestionsLeft, selectQuota} =
  assistantSlice.selectors;

export {
  assistantSlice,
  selectAssistantMessages,
  selectQuestionsLeft,
  selectQuota,
};

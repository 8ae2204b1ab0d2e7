import {messageSchema} from '@earshot/contract/chat';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {loadDraft, saveDraft} from '../../redux/actions/conversationActions';
import {attempt} from '../../redux/actions/errorActions';
import {sendMessage} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import Composer from '../parts/Composer';

const ChatInput = ({peerKey}) => {
  const dispatch = useDispatch();
  const {run, isBusy} = useTask();
  // Null until the stored draft has been read, or the user has typed.
  const [text, setText] = useState(null);

  useEffect(() => {
    const restoreDraft = async () => {
      const draft = await dispatch(loadDraft(peerKey));
      setText(typed => typed ?? draft);
    };
    dispatch(attempt(restoreDraft));
  }, [dispatch, peerKey]);

  useEffect(() => {
    if (text !== null) {
      dispatch(attempt(saveDraft(peerKey, text)));
    }
  }, [dispatch, peerKey, text]);

  // The text goes only once the message is stored. Anything typed meanwhile stays.
  const send = async body => {
    if (await run(sendMessage(peerKey, body))) {
      setText(latest =>
        latest.startsWith(text) ? latest.slice(text.length) : latest,
      );
    }
  };

  return (
    <Composer
      label="Message"
      schema={messageSchema}
      text={text ?? ''}
      onChangeText={setText}
      canSend={!isBusy}
      onSend={send}
    />
  );
};

export default ChatInput;

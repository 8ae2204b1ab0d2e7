import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {askAssistant} from '../../redux/actions/assistantActions';
import {explainError} from '../../redux/actions/errorActions';
import {selectAssistantMessages} from '../../redux/reducers/assistantReducer';
import {useServices} from '../hooks/useServices';

// The history, the question in the box, and the exchange that is under way.
const useQuestion = () => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const history = useSelector(selectAssistantMessages);
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [whileAsking, setWhileAsking] = useState(null);

  const ask = async question => {
    const createdAt = clock.now();
    const showReply = reply =>
      setWhileAsking([
        {id: 'reply', role: 'assistant', text: reply, isUnfinished: true},
        {id: 'question', role: 'user', text: question, createdAt},
        ...history,
      ]);
    setText('');
    setError(null);
    showReply('…');
    try {
      const isAnswered = await dispatch(askAssistant(question, showReply));
      setText(isAnswered ? '' : question);
    } catch (failure) {
      setText(question);
      setError(dispatch(explainError(failure)));
    }
    setWhileAsking(null);
  };

  return {
    messages: whileAsking ?? history,
    isAsking: whileAsking !== null,
    text,
    setText,
    error,
    ask,
  };
};

export {useQuestion};

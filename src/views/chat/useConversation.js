import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  closeConversation,
  loadOlderMessages,
  openConversation,
} from '../../redux/actions/conversationActions';
import {attempt} from '../../redux/actions/errorActions';
import {markRead} from '../../redux/actions/matchActions';
import {selectConversation} from '../../redux/reducers/conversationReducer';
import {selectIsBeingRead} from '../../redux/selectors';
import {useAnnouncements} from './useAnnouncements';

const NO_MESSAGES = [];

// Loads a chat's messages, and counts them as read while someone is looking.
const useConversation = match => {
  const {peerKey, unreadCount} = match;
  const dispatch = useDispatch();
  const messages =
    useSelector(state => selectConversation(state, peerKey)?.messages) ??
    NO_MESSAGES;
  const isFocused = useIsFocused();
  const isBeingRead = useSelector(selectIsBeingRead) && isFocused;

  useEffect(() => {
    dispatch(attempt(openConversation(peerKey)));
    return () => dispatch(closeConversation(peerKey));
  }, [dispatch, peerKey]);

  useEffect(() => {
    if (isBeingRead && unreadCount > 0) {
      dispatch(attempt(markRead(peerKey)));
    }
  }, [dispatch, isBeingRead, peerKey, unreadCount]);

  useAnnouncements(match, isBeingRead);

  return {
    messages,
    loadOlder: () => dispatch(attempt(loadOlderMessages(peerKey))),
  };
};

export {useConversation};

import {questionSchema} from '@earshot/contract/assistant';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {selectQuestionsLeft} from '../../redux/reducers/assistantReducer';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';
import {useNow} from '../hooks/useNow';
import AppText from '../parts/AppText';
import BubbleList from '../parts/BubbleList';
import Composer from '../parts/Composer';
import OfflineNotice from '../parts/OfflineNotice';
import ScreenFrame from '../parts/ScreenFrame';
import SpeechBubble from '../parts/SpeechBubble';
import TitleBar from '../parts/TitleBar';
import {clockTime, plural} from '../wording';
import Starters from './Starters';
import {useQuestion} from './useQuestion';

const renderMessage = ({item: {role, text, createdAt}}) => (
  <SpeechBubble
    text={text}
    isOwn={role === 'user'}
    footnote={role === 'user' ? clockTime(createdAt) : 'AI-generated'}
  />
);

const AssistantScreen = () => {
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const questionsLeft = useSelector(state => selectQuestionsLeft(state, now));
  const {messages, isAsking, text, setText, error, ask} = useQuestion();
  const canAsk = isOnline && !isAsking;

  return (
    <ScreenFrame tone="surface">
      <TitleBar
        title="Assistant"
        subtitle={`${plural(questionsLeft, 'question')} left today`}
      />
      <BubbleList
        data={messages}
        renderItem={renderMessage}
        empty={<Starters canAsk={canAsk} onAsk={ask} />}
      />
      <View style={styles.notes}>
        <OfflineNotice text="The assistant needs a connection." />
        <AppText kind="caption" tone="muted" isCentred>
          Replies are made by AI and can be wrong.
        </AppText>
      </View>
      <Composer
        label="Question"
        schema={questionSchema}
        text={text}
        onChangeText={setText}
        error={error}
        editable={canAsk}
        canSend={canAsk}
        onSend={ask}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  notes: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.small,
  },
});

export default AssistantScreen;

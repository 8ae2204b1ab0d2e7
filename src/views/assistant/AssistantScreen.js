import {questionSchema} from '@earshot/contract/assistant';
import {limits} from '@earshot/contract/limits';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';
import AppText from '../parts/AppText';
import BubbleList from '../parts/BubbleList';
import Composer from '../parts/Composer';
import Notice from '../parts/Notice';
import OfflineNotice from '../parts/OfflineNotice';
import ScreenFrame from '../parts/ScreenFrame';
import SpeechBubble from '../parts/SpeechBubble';
import TitleBar from '../parts/TitleBar';
import {clockTime, plural} from '../wording';
import Reply from './Reply';
import Starters from './Starters';
import {useQuestion} from './useQuestion';
import {useQuota} from './useQuota';

const renderMessage = ({item: {role, text, createdAt, isUnfinished}}) =>
  role === 'user' ? (
    <SpeechBubble text={text} footnote={clockTime(createdAt)} isOwn />
  ) : (
    <Reply text={text} isUnfinished={isUnfinished} />
  );

const AssistantScreen = () => {
  const isOnline = useSelector(selectIsOnline);
  const {questionsLeft, resetsAt} = useQuota();
  const {messages, isAsking, text, setText, error, ask} = useQuestion();
  const canType = isOnline && !isAsking;
  const canAsk = canType && questionsLeft > 0;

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
        last={
          questionsLeft === 0 && (
            <Notice
              icon="schedule"
              text={`You have reached the limit of ${limits.questionsPerDay} questions a day. You can ask again at ${clockTime(resetsAt)}.`}
            />
          )
        }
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
        editable={canType}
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

import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import IconButton from '../parts/IconButton';
import Row from '../parts/Row';
import SpeechBubble from '../parts/SpeechBubble';

const Reply = ({text, isUnfinished}) => {
  const navigation = useNavigation();
  const report = () =>
    navigation.navigate('reportContent', {kind: 'assistantReply', text});

  return (
    <Row style={styles.row}>
      <SpeechBubble text={text} footnote="AI-generated" />
      {!isUnfinished && (
        <IconButton
          icon="outlined-flag"
          label="Report this reply"
          tone="muted"
          onPress={report}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', gap: 0},
});

export default Reply;

import {View} from 'react-native';
import {TOUCH_SIZE, radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import ErrorText from './ErrorText';
import IconButton from './IconButton';
import Row from './Row';
import TextBox from './TextBox';

// The input under a conversation. `onSend` gets the text as `schema` tidies it.
const Composer = ({label, schema, text, error, canSend, onSend, ...props}) => {
  const styles = useStyles();
  const checked = schema.safeParse(text);
  const refusal = text.trim() && checked.error?.issues[0].message;
  return (
    <View style={styles.composer}>
      <ErrorText text={refusal || error} />
      <Row gap="small" style={styles.row}>
        <TextBox
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          hasError={Boolean(refusal)}
          frameStyle={styles.frame}
          style={styles.input}
          {...props}
        />
        <IconButton
          icon="send"
          label="Send"
          tone="onPrimary"
          disabled={!canSend || !checked.success}
          onPress={() => onSend(checked.data)}
          style={styles.send}
        />
      </Row>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  composer: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  row: {alignItems: 'flex-end'},
  frame: {flex: 1, paddingLeft: spacing.large, borderRadius: TOUCH_SIZE / 2},
  input: {maxHeight: 120, paddingVertical: 14},
  send: {borderRadius: radius.round, backgroundColor: palette.primary},
}));

export default Composer;

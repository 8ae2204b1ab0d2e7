import {useState} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {hues} from '../../assets/palette';
import {spacing} from '../../assets/spacing';
import {getMeetingSign} from '../../redux/actions/matchActions';
import {withMatch} from '../connections/withMatch';
import AppText from '../parts/AppText';
import Icon from '../parts/Icon';
import IconButton from '../parts/IconButton';
import {scrolling} from '../parts/scrolling';
import AskToShowSign from './AskToShowSign';

// Two phones pick from these by the same bytes, so their order is protocol.
const COLOURS = [
  'purple',
  'blue',
  'green',
  'gold',
  'red',
  'pink',
  'grey',
  'black',
];
const SYMBOLS = [
  ['star', 'star'],
  ['bolt', 'bolt'],
  ['moon', 'bedtime'],
  ['sun', 'wb-sunny'],
  ['cloud', 'cloud'],
  ['leaf', 'eco'],
  ['paw', 'pets'],
  ['rocket', 'rocket-launch'],
  ['note', 'music-note'],
  ['umbrella', 'beach-access'],
  ['boat', 'sailing'],
  ['plane', 'flight'],
  ['cup', 'local-cafe'],
  ['tree', 'park'],
  ['puzzle', 'extension'],
  ['snowflake', 'ac-unit'],
];

const FindEachOtherScreen = ({navigation, match, isInRange, obstacle}) => {
  const dispatch = useDispatch();
  const {height} = useWindowDimensions();
  const [{colourByte, symbolByte, safetyNumber}] = useState(() =>
    dispatch(getMeetingSign(match.peerKey)),
  );
  const colour = COLOURS[colourByte % COLOURS.length];
  const [symbol, icon] = SYMBOLS[symbolByte % SYMBOLS.length];
  const signName = `${colour} ${symbol}`;

  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: hues[colour]}]}>
      <IconButton
        icon="close"
        label="Close"
        tone="onPrimary"
        onPress={() => navigation.goBack()}
        style={styles.close}
      />
      <ScrollView {...scrolling}>
        <View style={styles.sign}>
          <Icon name={icon} size={Math.round(height * 0.25)} tone="onPrimary" />
          <AppText role="heading" kind="title" tone="onPrimary" isCentred>
            Look for the {signName}
          </AppText>
          <AppText tone="onPrimary" isCentred>
            Hold your phone up. They get the same sign when they open this
            screen.
          </AppText>
        </View>
        <AskToShowSign
          match={match}
          isInRange={isInRange}
          obstacle={obstacle}
          signName={signName}
        />
        <AppText kind="heading" tone="onPrimary" isCentred>
          {safetyNumber.slice(0, 3).join('  ')}
          {'\n'}
          {safetyNumber.slice(3).join('  ')}
        </AppText>
        <AppText kind="detail" tone="onPrimary" isCentred>
          If this safety number is the same on both phones, no one else can read
          your chat.
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  close: {alignSelf: 'flex-start', margin: spacing.tiny},
  sign: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
});

export default withMatch(FindEachOtherScreen);

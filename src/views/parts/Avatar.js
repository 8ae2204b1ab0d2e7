import {StyleSheet, View} from 'react-native';
import {hues} from '../../assets/palette';
import {radius} from '../../assets/spacing';
import AppText from './AppText';

// Black would be lost on a dark card.
const COLOURS = Object.values(hues).filter(hue => hue !== hues.black);

const initialsOf = name =>
  name
    .split(' ')
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

const colourOf = key =>
  COLOURS[
    [...key].reduce((sum, letter) => sum + letter.codePointAt(0), 0) %
      COLOURS.length
  ];

// A peer's colour comes from their key, which they cannot copy from someone else.
const Avatar = ({name, colourKey = name, size = 48}) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      {width: size, height: size, backgroundColor: colourOf(colourKey)},
    ]}>
    <AppText
      kind="title"
      tone="onPrimary"
      allowFontScaling={false}
      style={{fontSize: size * 0.38}}>
      {initialsOf(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

export default Avatar;

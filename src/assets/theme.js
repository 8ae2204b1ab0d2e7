import {StyleSheet, useColorScheme} from 'react-native';
import {palettes} from './palette';

const useTheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

// The colours of the phone's present theme.
const usePalette = () => palettes[useTheme()];

// Makes a style sheet for each theme, and gives the hook that picks between them.
const themedStyles = createStyles => {
  const sheets = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  const useStyles = () => sheets[useTheme()];
  return useStyles;
};

export {themedStyles, usePalette, useTheme};

import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {selectObstacle} from '../../redux/selectors';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import EmptyState from '../parts/EmptyState';
import Advice from './Advice';
import {NO_MATCHES, searchProgress} from './roomWording';

const NoMatches = ({hasTags, room, advice, comingCount}) => {
  const navigation = useNavigation();

  // The notice above already says why there is no one.
  if (useSelector(selectObstacle)) {
    return null;
  }
  if (!hasTags) {
    return (
      <EmptyState
        title="What are you open to?"
        text="Earshot finds people only while you have tags on.">
        <ActionButton
          label="Choose tags"
          onPress={() => navigation.navigate('setIntent')}
        />
      </EmptyState>
    );
  }
  // No picture here, so that the advice is in view on a small phone.
  return advice ? (
    <View style={styles.advised}>
      <AppText role="heading" kind="label" tone="muted">
        {NO_MATCHES}
      </AppText>
      <Advice advice={advice} room={room} isMainAction />
    </View>
  ) : (
    <EmptyState title={NO_MATCHES} text={searchProgress(room, comingCount)} />
  );
};

const styles = StyleSheet.create({
  advised: {gap: spacing.medium},
});

export default NoMatches;

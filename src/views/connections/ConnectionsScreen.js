import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {exportVCards} from '../../redux/actions/matchActions';
import {selectConnections} from '../../redux/reducers/matchReducer';
import {useNow} from '../hooks/useNow';
import {useTask} from '../hooks/useTask';
import AdSlot from '../parts/AdSlot';
import EmptyState from '../parts/EmptyState';
import IconButton from '../parts/IconButton';
import ScreenFrame from '../parts/ScreenFrame';
import TextBox from '../parts/TextBox';
import TitleBar from '../parts/TitleBar';
import ConnectionRow from './ConnectionRow';
import {searchConnections} from './search';

const NO_ONE_YET = {
  icon: 'group',
  title: 'No connections yet',
  text: 'Everyone you match with is kept here, on this phone only, with your chat and any contact you swap.',
};
const NO_ONE_FOUND = {
  icon: 'search-off',
  title: 'No one found',
  text: 'Try a name, an event, a tag or a word from your note.',
};

const ConnectionsScreen = () => {
  const now = useNow();
  const {run} = useTask();
  const [query, setQuery] = useState('');
  const everyone = useSelector(selectConnections);
  const found = searchConnections(everyone, query);
  const withContacts = everyone.filter(match => match.contact.revealedAt);

  return (
    <ScreenFrame>
      <TitleBar title="Connections" isRoot>
        {withContacts.length > 0 && (
          <IconButton
            icon="ios-share"
            label="Export all contacts"
            tone="onPrimary"
            onPress={() => run(exportVCards(withContacts))}
          />
        )}
      </TitleBar>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        data={found}
        keyExtractor={match => match.peerKey}
        renderItem={({item, index}) => (
          <ConnectionRow
            match={item}
            now={now}
            isFirst={index === 0}
            isLast={index === found.length - 1}
          />
        )}
        ListHeaderComponent={
          everyone.length > 0 && (
            <TextBox
              icon="search"
              aria-label="Search"
              placeholder="Search"
              inputMode="search"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
              frameStyle={styles.search}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState {...(everyone.length > 0 ? NO_ONE_FOUND : NO_ONE_YET)} />
        }
      />
      <AdSlot />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.large},
  search: {marginBottom: spacing.medium},
});

export default ConnectionsScreen;

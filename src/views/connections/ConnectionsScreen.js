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
import Segments from '../parts/Segments';
import TextBox from '../parts/TextBox';
import TitleBar from '../parts/TitleBar';
import ConnectionRow from './ConnectionRow';
import {hasChat, hasContact, searchConnections} from './search';

const FILTERS = {
  All: {
    includes: () => true,
    empty: {
      icon: 'group',
      title: 'No connections yet',
      text: 'Everyone you match with is kept here, on this phone only, with your chat and any contact you swap.',
    },
  },
  Chats: {
    includes: hasChat,
    empty: {
      icon: 'chat-bubble-outline',
      title: 'No chats yet',
      text: 'Send a match a request. The chat opens when they accept.',
    },
  },
  Contacts: {
    includes: hasContact,
    empty: {
      icon: 'contact-mail',
      title: 'No contacts yet',
      text: 'Share your contact in a chat while you are still near each other.',
    },
  },
};
const FILTER_OPTIONS = Object.keys(FILTERS).map(name => ({
  value: name,
  label: name,
}));

const NO_ONE_FOUND = {
  icon: 'search-off',
  title: 'No one found',
  text: 'Try a name, an event, a tag, an interest or a word from your note.',
};

const ConnectionsScreen = () => {
  const now = useNow();
  const {run} = useTask();
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState('All');
  const everyone = useSelector(selectConnections);
  const filter = everyone.length > 0 ? FILTERS[filterName] : FILTERS.All;
  const listed = everyone.filter(filter.includes);
  const found = searchConnections(listed, query);
  const withContacts = everyone.filter(hasContact);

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
            <>
              <TextBox
                icon="search"
                aria-label="Search"
                placeholder="Search"
                inputMode="search"
                autoCorrect={false}
                value={query}
                onChangeText={setQuery}
              />
              <Segments
                options={FILTER_OPTIONS}
                value={filterName}
                onChange={setFilterName}
              />
            </>
          )
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState {...(listed.length > 0 ? NO_ONE_FOUND : filter.empty)} />
        }
      />
      <AdSlot />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.large},
  header: {gap: spacing.small, marginBottom: spacing.medium},
});

export default ConnectionsScreen;

import {SectionList} from 'react-native';
import {useSelector} from 'react-redux';
import {canChat} from '../../matching/matchState';
import {selectConnections} from '../../redux/reducers/matchReducer';
import {useNow} from '../hooks/useNow';
import AppText from '../parts/AppText';
import EmptyState from '../parts/EmptyState';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import TitleBar from '../parts/TitleBar';
import RequestCard from './RequestCard';

const SECTION_TITLES = {in: 'Incoming', out: 'Outgoing'};

// An accepted request stays here until its chat has begun.
const isListed = match =>
  match.request && !(canChat(match) && match.messageCount > 0);

const sectionsOf = matches => {
  const newestFirst = matches
    .filter(isListed)
    .sort((a, b) => b.request.createdAt - a.request.createdAt);
  return Object.entries(SECTION_TITLES)
    .map(([direction, title]) => ({
      key: direction,
      title,
      data: newestFirst.filter(match => match.request.direction === direction),
    }))
    .filter(({data}) => data.length > 0);
};

const RequestsScreen = () => {
  const now = useNow();
  const sections = sectionsOf(useSelector(selectConnections));

  return (
    <ScreenFrame>
      <TitleBar title="Requests" isRoot />
      <SectionList
        {...scrolling}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={match => match.peerKey}
        renderItem={({item}) => <RequestCard match={item} now={now} />}
        renderSectionHeader={({section}) => (
          <AppText role="heading" kind="label" tone="muted">
            {section.title}
          </AppText>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="move-to-inbox"
            title="No open requests"
            text="Open a match on Radar and send a request to start a chat."
          />
        }
      />
    </ScreenFrame>
  );
};

export default RequestsScreen;

import {limits} from '@earshot/contract/limits';
import {HOUR} from '@earshot/contract/time';
import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {INTENT_HOURS} from '../../matching/tags';
import {saveIntent} from '../../redux/actions/intentActions';
import {selectIntent} from '../../redux/reducers/intentReducer';
import {useNow} from '../hooks/useNow';
import {useServices} from '../hooks/useServices';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import ChipChoices from '../parts/ChipChoices';
import DiscardGuard from '../parts/DiscardGuard';
import ErrorText from '../parts/ErrorText';
import IconButton from '../parts/IconButton';
import Labelled from '../parts/Labelled';
import Notice from '../parts/Notice';
import Page from '../parts/Page';
import Segments from '../parts/Segments';
import TextBox from '../parts/TextBox';
import {clockTime} from '../wording';
import MatchForecast from './MatchForecast';
import {LOCKED_IPHONE_LIMIT} from './obstacles';
import {useOfferedTags} from './useOfferedTags';
import {useTagChoice} from './useTagChoice';

const DURATIONS = INTENT_HOURS.map(hours => ({
  value: hours,
  label: `${hours} h`,
}));

const TagGroup = ({title, labels, choice}) =>
  labels.length > 0 && (
    <Labelled label={title}>
      <ChipChoices
        options={labels}
        chosen={choice.chosen}
        onChange={choice.choose}
      />
    </Labelled>
  );

const SetIntentScreen = ({navigation}) => {
  const {platform} = useServices();
  const now = useNow();
  const {suggested, nearby, presets} = useOfferedTags(now);
  const choice = useTagChoice([...suggested, ...nearby, ...presets]);
  const lastHours = useSelector(selectIntent).hours;
  const [hours, setHours] = useState(lastHours);
  const isSaved = useRef(false);
  const {run, isBusy} = useTask();

  const save = async () => {
    const labels = choice.addTyped();
    if (labels && (await run(saveIntent({labels, hours})))) {
      isSaved.current = true;
      navigation.popTo('home', {screen: 'radar'});
    }
  };

  // A refusal stands here, in view wherever the chips have been scrolled to.
  const footer = (
    <>
      <ErrorText text={choice.error} />
      {!choice.error && <MatchForecast labels={choice.chosen} />}
      <ActionButton label="Save" isBusy={isBusy} onPress={save} />
    </>
  );

  return (
    <Page title="Set intent" footer={footer}>
      <AppText role="heading" kind="title">
        What are you open to?
      </AppText>
      <AppText kind="detail" tone="muted">
        {choice.chosen.length} of {limits.activeTags} chosen. One or two match
        best.
      </AppText>
      <TagGroup title="From the organiser" labels={suggested} choice={choice} />
      <TagGroup title="In use nearby" labels={nearby} choice={choice} />
      <TagGroup title="Common tags" labels={presets} choice={choice} />
      <TagGroup title="Your own" labels={choice.custom} choice={choice} />
      <TextBox
        aria-label="Add your own tag"
        placeholder="Add your own tag"
        autoCapitalize="none"
        enterKeyHint="done"
        hasError={choice.error !== null && choice.typed !== ''}
        value={choice.typed}
        onChangeText={choice.type}
        onSubmitEditing={choice.addTyped}>
        <IconButton
          icon="add"
          label="Add tag"
          tone="accent"
          onPress={choice.addTyped}
        />
      </TextBox>
      <Labelled label="For how long?">
        <Segments options={DURATIONS} value={hours} onChange={setHours} />
      </Labelled>
      <AppText kind="detail" tone="muted">
        {choice.chosen.length > 0
          ? `Your tags switch off by themselves at ${clockTime(now + hours * HOUR)}.`
          : 'With no tags, Earshot does not look for new people.'}
      </AppText>
      {platform === 'ios' && (
        <Notice icon="screen-lock-portrait" text={LOCKED_IPHONE_LIMIT} />
      )}
      <DiscardGuard
        isDirty={choice.isChanged || hours !== lastHours}
        isSaved={isSaved}
      />
    </Page>
  );
};

export default SetIntentScreen;

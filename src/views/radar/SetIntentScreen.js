import {limits} from '@earshot/contract/limits';
import {HOUR} from '@earshot/contract/time';
import {useState} from 'react';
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
import ErrorText from '../parts/ErrorText';
import IconButton from '../parts/IconButton';
import Notice from '../parts/Notice';
import Page from '../parts/Page';
import Segments from '../parts/Segments';
import TextBox from '../parts/TextBox';
import {clockTime} from '../wording';
import {LOCKED_IPHONE_LIMIT} from './obstacles';
import {useTagChoice} from './useTagChoice';

const DURATIONS = INTENT_HOURS.map(hours => ({
  value: hours,
  label: `${hours} h`,
}));

const SetIntentScreen = ({navigation}) => {
  const {platform} = useServices();
  const now = useNow();
  const tags = useTagChoice();
  const [hours, setHours] = useState(useSelector(selectIntent).hours);
  const {run, isBusy} = useTask();

  const save = async () => {
    const labels = tags.addTyped();
    if (labels && (await run(saveIntent({labels, hours})))) {
      navigation.popTo('home', {screen: 'radar'});
    }
  };

  return (
    <Page
      title="Set intent"
      footer={<ActionButton label="Save" isBusy={isBusy} onPress={save} />}>
      <AppText role="heading" kind="title">
        What are you open to?
      </AppText>
      <AppText kind="detail" tone="muted">
        {tags.chosen.length} of {limits.activeTags} chosen
      </AppText>
      <ChipChoices
        options={tags.options}
        chosen={tags.chosen}
        onChange={tags.choose}
      />
      <TextBox
        aria-label="Add your own tag"
        placeholder="Add your own tag"
        autoCapitalize="none"
        enterKeyHint="done"
        value={tags.typed}
        onChangeText={tags.setTyped}
        onSubmitEditing={tags.addTyped}>
        <IconButton
          icon="add"
          label="Add tag"
          tone="accent"
          onPress={tags.addTyped}
        />
      </TextBox>
      <ErrorText text={tags.error} />
      <AppText kind="label" tone="muted">
        For how long?
      </AppText>
      <Segments options={DURATIONS} value={hours} onChange={setHours} />
      <AppText kind="detail" tone="muted">
        {tags.chosen.length > 0
          ? `Your tags switch off by themselves at ${clockTime(now + hours * HOUR)}.`
          : 'With no tags, Earshot does not look for new people.'}
      </AppText>
      {platform === 'ios' && (
        <Notice icon="screen-lock-portrait" text={LOCKED_IPHONE_LIMIT} />
      )}
    </Page>
  );
};

export default SetIntentScreen;

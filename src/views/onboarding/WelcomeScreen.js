import {UNDER_AGE_MESSAGE, isAdult} from '@earshot/contract/account';
import dayjs from 'dayjs';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectSessionEnding} from '../../redux/reducers/sessionReducer';
import EventLinkNotice from '../events/EventLinkNotice';
import {useServices} from '../hooks/useServices';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import BrandPage from '../parts/BrandPage';
import ErrorText from '../parts/ErrorText';
import Notice from '../parts/Notice';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';
import BirthDateFields from './BirthDateFields';
import {birthDatePartsSchema} from './birthDateForm';
import {useIsFirstScreen} from './useIsFirstScreen';

const WelcomeScreen = ({navigation}) => {
  const {clock} = useServices();
  const isFirstScreen = useIsFirstScreen();
  const wasDeleted = useSelector(selectSessionEnding) === 'deleted';
  const [parts, setParts] = useState({day: '', month: '', year: ''});
  const [error, setError] = useState(null);

  const change = part => {
    setParts(typed => ({...typed, ...part}));
    setError(null);
  };

  const submit = () => {
    const now = clock.now();
    const {data: birthDate, error: invalid} =
      birthDatePartsSchema.safeParse(parts);
    if (invalid) {
      setError(invalid.issues[0].message);
    } else if (!isAdult(birthDate, now, dayjs(now).utcOffset())) {
      setError(UNDER_AGE_MESSAGE);
    } else {
      navigation.navigate('signIn', {birthDate});
    }
  };

  return (
    <BrandPage
      tagline="Meet the people in this room who are open to the same things you are."
      onBack={isFirstScreen ? null : () => navigation.goBack()}>
      {wasDeleted && <Notice text="Your account has been deleted." />}
      <EventLinkNotice />
      <Panel>
        <TitleAndDetail
          title="When were you born?"
          detail="Earshot is for adults aged 18 and over."
        />
        <BirthDateFields value={parts} onChange={change} />
        <ErrorText text={error} />
        <ActionButton label="Continue" onPress={submit} />
        {isFirstScreen && (
          <ActionButton
            kind="link"
            label="I already have an account"
            onPress={() => navigation.navigate('signIn')}
          />
        )}
      </Panel>
      <AppText kind="detail" tone="onPrimary" isCentred>
        Signing up needs the internet. After that, matching and chat work
        without it. Earshot never uses GPS.
      </AppText>
    </BrandPage>
  );
};

export default WelcomeScreen;

import {UNDER_AGE_MESSAGE, isAdult} from '@earshot/contract/account';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import {selectSessionEnding} from '../../redux/reducers/sessionReducer';
import {useServices} from '../hooks/useServices';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import BrandPage from '../parts/BrandPage';
import ErrorText from '../parts/ErrorText';
import Notice from '../parts/Notice';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import TextBox from '../parts/TextBox';
import TitleAndDetail from '../parts/TitleAndDetail';
import {birthDatePartsSchema} from './birthDateForm';

const PART_LABELS = {day: 'Day', month: 'Month', year: 'Year'};

const WelcomeScreen = ({navigation}) => {
  const {clock} = useServices();
  const wasDeleted = useSelector(selectSessionEnding) === 'deleted';
  const [parts, setParts] = useState({day: '', month: '', year: ''});
  const [error, setError] = useState(null);

  const goOn = () => {
    const {data: birthDate, error: invalid} =
      birthDatePartsSchema.safeParse(parts);
    if (invalid) {
      setError(invalid.issues[0].message);
    } else if (!isAdult(birthDate, clock.now())) {
      setError(UNDER_AGE_MESSAGE);
    } else {
      setError(null);
      navigation.navigate('signIn', {birthDate});
    }
  };

  return (
    <BrandPage tagline="Meet the people in this room who are open to the same things you are.">
      {wasDeleted && <Notice text="Your account has been deleted." />}
      <Panel>
        <TitleAndDetail
          title="When were you born?"
          detail="Earshot is for adults aged 18 and over."
        />
        <Row gap="small">
          {Object.entries(PART_LABELS).map(([part, label]) => (
            <View key={part} style={styles.part}>
              <AppText
                kind="label"
                tone="muted"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {label}
              </AppText>
              <TextBox
                aria-label={label}
                inputMode="numeric"
                autoComplete={`bday-${part}`}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                value={parts[part]}
                onChangeText={text =>
                  setParts(typed => ({...typed, [part]: text}))
                }
              />
            </View>
          ))}
        </Row>
        <ErrorText text={error} />
        <ActionButton label="Continue" onPress={goOn} />
      </Panel>
      <AppText kind="detail" tone="onPrimary" isCentred>
        Works without internet. Never uses GPS.
      </AppText>
    </BrandPage>
  );
};

const styles = StyleSheet.create({
  part: {flex: 1, gap: spacing.tiny},
});

export default WelcomeScreen;

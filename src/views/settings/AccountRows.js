import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {selectHasPasskeys} from '../../redux/reducers/deviceReducer';
import {selectLoginEmail} from '../../redux/reducers/profileReducer';
import AppText from '../parts/AppText';
import MenuRow from '../parts/MenuRow';
import RowGroup from '../parts/RowGroup';
import SignOutRow from './SignOutRow';

const AccountRows = () => {
  const {navigate} = useNavigation();
  const loginEmail = useSelector(selectLoginEmail);
  const hasPasskeys = useSelector(selectHasPasskeys);

  return (
    <RowGroup>
      {loginEmail && (
        <View accessible style={styles.email}>
          <AppText kind="detail" tone="muted">
            Signed in as
          </AppText>
          <AppText>{loginEmail}</AppText>
        </View>
      )}
      <MenuRow
        icon="password"
        label="Change password"
        leadsOn
        onPress={() => navigate('changePassword')}
      />
      {hasPasskeys && (
        <MenuRow
          icon="key"
          label="Passkeys"
          leadsOn
          onPress={() => navigate('passkeys')}
        />
      )}
      <SignOutRow />
      <MenuRow
        icon="delete-forever"
        label="Delete account"
        tone="danger"
        leadsOn
        onPress={() => navigate('deleteAccount')}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  email: {padding: spacing.large},
});

export default AccountRows;

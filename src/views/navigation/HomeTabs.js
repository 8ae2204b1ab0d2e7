import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {palette} from '../../assets/palette';
import {isPending} from '../../matching/matchState';
import {
  selectConnections,
  selectUnreadCount,
} from '../../redux/reducers/matchReducer';
import ConnectionsScreen from '../connections/ConnectionsScreen';
import RequestsScreen from '../connections/RequestsScreen';
import EventsScreen from '../events/EventsScreen';
import {useNow} from '../hooks/useNow';
import Icon from '../parts/Icon';
import RadarScreen from '../radar/RadarScreen';
import SettingsScreen from '../settings/SettingsScreen';
import {useNotificationTarget} from './useNotificationTarget';

const BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator();

const tab = (title, icon, count = 0) => ({
  title,
  tabBarIcon: ({focused}) => (
    <Icon name={icon} tone={focused ? 'primary' : 'muted'} />
  ),
  tabBarBadge: count > 0 ? count : undefined,
  tabBarAccessibilityLabel: count > 0 ? `${title}, ${count} new` : title,
});

const HomeTabs = () => {
  const now = useNow();
  const {bottom} = useSafeAreaInsets();
  const unread = useSelector(selectUnreadCount);
  const unanswered = useSelector(
    state =>
      selectConnections(state).filter(match => isPending(match, 'in', now))
        .length,
  );
  useNotificationTarget();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, {height: BAR_HEIGHT + bottom}],
      }}>
      <Tabs.Screen
        name="radar"
        component={RadarScreen}
        options={tab('Radar', 'radar')}
      />
      <Tabs.Screen
        name="requests"
        component={RequestsScreen}
        options={tab('Requests', 'move-to-inbox', unanswered)}
      />
      <Tabs.Screen
        name="connections"
        component={ConnectionsScreen}
        options={tab('Connections', 'group', unread)}
      />
      <Tabs.Screen
        name="events"
        component={EventsScreen}
        options={tab('Events', 'event')}
      />
      <Tabs.Screen
        name="settings"
        component={SettingsScreen}
        options={tab('Settings', 'settings')}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: {backgroundColor: palette.surface, borderTopColor: palette.line},
  // Lets "Connections" use the item's padding on a narrow phone.
  label: {fontSize: 11, maxWidth: '120%'},
  badge: {backgroundColor: palette.primary, color: palette.onPrimary},
});

export default HomeTabs;

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {themedStyles, usePalette} from '../../assets/theme';
import {isPending} from '../../matching/matchState';
import {
  selectConnections,
  selectUnreadCount,
} from '../../redux/reducers/matchReducer';
import ConnectionsScreen from '../connections/ConnectionsScreen';
import RequestsScreen from '../connections/RequestsScreen';
import EventsScreen from '../events/EventsScreen';
import {useEventLink} from '../events/useEventLink';
import {useNow} from '../hooks/useNow';
import Icon from '../parts/Icon';
import Tappable from '../parts/Tappable';
import RadarScreen from '../radar/RadarScreen';
import SettingsScreen from '../settings/SettingsScreen';
import {useNotificationTarget} from './useNotificationTarget';

const BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator();

// Our own control, so that a tab ignores a double tap as every other does.
const TabButton = ({role, onPress, children, ...props}) => {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      onPress={onPress}
      style={styles.button}>
      {children}
    </Tappable>
  );
};

const renderTabButton = props => <TabButton {...props} />;

const tab = (title, icon, count = 0) => ({
  title,
  tabBarIcon: ({focused}) => (
    <Icon name={icon} tone={focused ? 'accent' : 'muted'} />
  ),
  tabBarBadge: count > 0 ? count : undefined,
  tabBarAccessibilityLabel: count > 0 ? `${title}, ${count} new` : title,
});

const HomeTabs = () => {
  const palette = usePalette();
  const styles = useStyles();
  const now = useNow();
  const {bottom} = useSafeAreaInsets();
  const unread = useSelector(selectUnreadCount);
  const unanswered = useSelector(
    state =>
      selectConnections(state).filter(match => isPending(match, 'in', now))
        .length,
  );
  const hasEventLink = useEventLink();
  useNotificationTarget();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarButton: renderTabButton,
        tabBarItemStyle: styles.item,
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
        options={tab('Events', 'event', hasEventLink ? 1 : 0)}
      />
      <Tabs.Screen
        name="settings"
        component={SettingsScreen}
        options={tab('Settings', 'settings')}
      />
    </Tabs.Navigator>
  );
};

const useStyles = themedStyles(palette => ({
  bar: {backgroundColor: palette.surface, borderTopColor: palette.line},
  // A tab starts from its label's width, so "Connections" fits on a narrow phone.
  item: {flexGrow: 1, flexShrink: 0, flexBasis: 'auto', flex: 0},
  button: {flex: 1, alignItems: 'center'},
  label: {fontSize: 11},
  badge: {backgroundColor: palette.primary, color: palette.onPrimary},
}));

export default HomeTabs;

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '../features/chat/screens/ChatsScreen.jsx';
import { DiscoverScreen } from '../features/discovery/screens/DiscoverScreen.jsx';
import { LikedYouScreen } from '../features/likes/screens/LikedYouScreen.jsx';
import { MyProfileScreen } from '../features/profile/screens/MyProfileScreen.jsx';
import { ProtectedScreen } from './ProtectedScreen.jsx';
import { TabBar } from './TabBar.jsx';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

function renderScreenLayout({ route, children }) {
  return <ProtectedScreen route={route}>{children}</ProtectedScreen>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="LikedYou" component={LikedYouScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="MyProfile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAccount } from '../features/account/api.js';
import { ChatsScreen } from '../features/chat/screens/ChatsScreen.jsx';
import { DiscoverScreen } from '../features/discovery/screens/DiscoverScreen.jsx';
import { FamilyButton } from '../features/guardian/components/FamilyButton.jsx';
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

function ChatsTab(props) {
  const hasGuardianship = useAccount(account => account.guardianships.length > 0);
  return <ChatsScreen {...props} headerButton={hasGuardianship && <FamilyButton />} />;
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
      <Tab.Screen name="Chats" component={ChatsTab} />
      <Tab.Screen name="MyProfile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}

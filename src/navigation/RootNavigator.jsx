import { BrandCover } from '../components/BrandCover.jsx';
import { AccountScope } from '../services/session/AccountScope.jsx';
import { useSession } from '../services/session/useSession.js';
import { SignedInNavigator } from './SignedInNavigator.jsx';
import { SignedOutNavigator } from './SignedOutNavigator.jsx';
import { useLaunch } from './useLaunch.js';

export function RootNavigator() {
  const isLaunched = useLaunch();
  const userId = useSession(state => state.credentials?.userId);

  if (!isLaunched) {
    return <BrandCover />;
  }
  if (!userId) {
    return <SignedOutNavigator />;
  }
  return (
    <AccountScope key={userId} userId={userId}>
      <SignedInNavigator />
    </AccountScope>
  );
}

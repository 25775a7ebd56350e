import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText.jsx';
import { ListGroup } from '../../src/components/lists/ListGroup.jsx';
import { ListRow } from '../../src/components/lists/ListRow.jsx';
import { DevelopmentApp } from '../DevelopmentApp.jsx';
import { DevelopmentPanel } from '../DevelopmentPanel.jsx';
import { FakeNotificationBanner } from '../FakeNotificationBanner.jsx';
import { BrowserAuthenticationPrompt } from './BrowserAuthenticationPrompt.jsx';

/** DevelopmentApp with stand-ins for the phone's home screen, unlock prompt and notification banners. */
export function PreviewApp({ services }) {
  const { authenticator, backgroundFetch, push } = services;
  const isAppClosed = useStore(backgroundFetch.store, state => state.isAppClosed);
  const openApp = () => backgroundFetch.store.setState({ isAppClosed: false });

  function handleNotificationPress(notification) {
    push.pressNotification(notification);
    openApp();
  }

  return (
    <DevelopmentApp services={services} isAppClosed={isAppClosed}>
      {isAppClosed && (
        <DevelopmentPanel title="Wiama is closed" closeLabel="Close" onClose={openApp}>
          <AppText color="textSecondary">
            Like or write to this member from another tab, then run the background check from
            Simulations.
          </AppText>
          <ListGroup>
            <ListRow iconName="open-outline" label="Open Wiama" onPress={openApp} />
          </ListGroup>
        </DevelopmentPanel>
      )}
      <BrowserAuthenticationPrompt authenticator={authenticator} />
      <FakeNotificationBanner push={push} onPress={handleNotificationPress} />
    </DevelopmentApp>
  );
}

import { StyleSheet, View } from 'react-native';
import { App } from '../App.jsx';
import { ThemeProvider } from '../src/theme/ThemeProvider.jsx';
import { StandInMenu } from './StandInMenu.jsx';
import { TestLoginPicker } from './TestLoginPicker.jsx';

/** The app, with the development tools and `children` drawn above it. */
export function DevelopmentApp({ services, isAppClosed = false, children }) {
  return (
    <View style={styles.container}>
      {!isAppClosed && <App services={services} />}
      <ThemeProvider>
        {children}
        <StandInMenu services={services} />
        <TestLoginPicker accountProvider={services.accountProvider} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

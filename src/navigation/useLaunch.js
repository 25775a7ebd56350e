import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONTS } from '../constants/theme.js';
import { restoreLocale } from '../i18n/i18n.js';
import { waitForForeground } from '../services/deviceStatus.js';
import { useServices } from '../services/ServicesProvider.jsx';
import { restoreAppearance } from '../theme/appearance.js';

const FONT_FILES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.semiBold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.extraBold]: Figtree_800ExtraBold,
};

/** Loads the fonts, the phone's settings and the sign-in. Returns true once all have settled. */
export function useLaunch() {
  const { appLock, crashReporter, nativeAppearance, session } = useServices();
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    async function launchApp() {
      // iOS can mount the app for the background task, where no screen may send a request.
      await waitForForeground();
      const tasks = [
        loadFonts(FONT_FILES),
        restoreLocale(),
        restoreAppearance(nativeAppearance),
        appLock.restoreAppLock(),
        session.restoreSession(),
      ];
      // The app is usable without any one of them, so a failure is reported and launch continues.
      await Promise.all(tasks.map(task => task.catch(crashReporter.recordError)));
      setIsLaunched(true);
    }
    launchApp();
  }, [appLock, crashReporter, nativeAppearance, session]);

  return isLaunched;
}

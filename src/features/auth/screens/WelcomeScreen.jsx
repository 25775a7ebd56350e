import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BrandBackground } from '../../../components/BrandBackground.jsx';
import { BrandMark } from '../../../components/BrandMark.jsx';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { LocaleToggle } from '../../../components/LocaleToggle.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useLateRedirectListener } from '../hooks/useLateRedirectListener.js';

const HIGHLIGHTS = [
  { iconName: 'shield-checkmark', textKey: 'auth.welcome.verified' },
  { iconName: 'eye-off', textKey: 'auth.welcome.blurred' },
  { iconName: 'heart', textKey: 'auth.welcome.marriage' },
];

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  useLateRedirectListener(() => navigation.navigate('SignIn'));

  return (
    <Screen isDark background={<BrandBackground />}>
      <ScrollBody style={styles.body}>
        <LocaleToggle variant="onDark" style={styles.localeToggle} />
        <View style={styles.brand}>
          <BrandMark size={108} />
          <AppText role="heading" variant="brand" color="onDark">
            {t('common.appName')}
          </AppText>
          <AppText variant="tagline" color="onDark" isCentered>
            {t('auth.welcome.tagline')}
          </AppText>
        </View>
        <View style={styles.highlights}>
          {HIGHLIGHTS.map(({ iconName, textKey }) => (
            <View key={textKey} style={styles.highlight}>
              <Icon name={iconName} size={20} color="onDark" />
              <AppText color="onDark" style={styles.highlightText}>
                {t(textKey)}
              </AppText>
            </View>
          ))}
        </View>
        <View>
          <Button
            variant="light"
            label={t('auth.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <LegalLinks color="onDark" />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  localeToggle: { alignSelf: 'flex-end' },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.s },
  highlights: { gap: SPACING.sm, marginBottom: SPACING.s },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  highlightText: { flex: 1 },
});

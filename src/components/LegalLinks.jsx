import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** Links to `documents`: keys of the translations `common.legalLinks`. */
export function LegalLinks({ documents = ['terms', 'privacy'], color = 'textSecondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {documents.map(document => (
        <Touchable
          key={document}
          role="link"
          label={t(`common.legalLinks.${document}`)}
          onPress={() => navigation.navigate('LegalDocument', { document })}
          style={styles.link}
        >
          <AppText variant="secondary" color={color} style={styles.label}>
            {t(`common.legalLinks.${document}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.s },
  label: { textDecorationLine: 'underline' },
});

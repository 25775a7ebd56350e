import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { SPACING } from '../../../constants/theme.js';

function Rule({ text, iconName, color }) {
  return (
    <View style={styles.rule}>
      <Icon name={iconName} size={20} color={color} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Sentences about a guardian: `allowedTexts` with a tick, then `deniedTexts` with a cross. */
export function GuardianRules({ allowedTexts, deniedTexts }) {
  return (
    <View style={styles.rules}>
      {allowedTexts.map(text => (
        <Rule key={text} text={text} iconName="checkmark" color="success" />
      ))}
      {deniedTexts.map(text => (
        <Rule key={text} text={text} iconName="close" color="destructive" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: SPACING.s + 2 },
  rule: { flexDirection: 'row', gap: SPACING.s },
  text: { flex: 1 },
});

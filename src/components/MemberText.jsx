import { StyleSheet } from 'react-native';
import { AppText } from './AppText.jsx';

// The first letter is in the Hebrew, Arabic, Syriac, Thaana or N'Ko blocks.
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/u;

/** A paragraph that a member wrote. Its first letter sets its base direction. */
export function MemberText({ children: text, style, ...props }) {
  const directionStyle = RIGHT_TO_LEFT_PATTERN.test(text) ? styles.rightToLeft : styles.leftToRight;
  return (
    <AppText style={[directionStyle, style]} {...props}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});

import { ScrollView, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';
import { Button } from './Button.jsx';
import { Explanation } from './Explanation.jsx';
import { Icon } from './Icon.jsx';
import { Lattice } from './Lattice.jsx';

/** A centred explanation that fills its parent. `action` holds the props of its Button. */
export function EmptyState({ iconName, title, message, action, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {iconName && (
        <View style={styles.illustration}>
          <Lattice color="accentBright" opacity={0.16} />
          <Icon name={iconName} size={48} color="accentBright" />
        </View>
      )}
      <Explanation title={title} titleVariant="smallTitle" message={message} />
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const createStyles = colors => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.s, padding: SPACING.l },
  illustration: {
    width: 120,
    height: 120,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.m,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  action: { marginTop: SPACING.m },
});

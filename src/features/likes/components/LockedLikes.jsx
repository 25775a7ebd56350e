import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { PlaceholderTile } from './PlaceholderTile.jsx';
import { tileStyles } from './tileStyles.js';

const MAX_TILE_COUNT = 12;

/** What a free member sees: a placeholder for each like, leading to the Paywall. */
export function LockedLikes({ likeCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'likes' });

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Touchable
          label={t('likes.hiddenProfiles', { count: likeCount })}
          onPress={openPaywall}
          style={[tileStyles.grid, tileStyles.wrappedGrid]}
        >
          {Array.from({ length: Math.min(likeCount, MAX_TILE_COUNT) }, (_value, tileIndex) => (
            <View key={tileIndex} style={tileStyles.cell}>
              <PlaceholderTile tileIndex={tileIndex} />
            </View>
          ))}
        </Touchable>
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.fade}>
          <Gradient colors={[colors.backgroundTransparent, colors.background]} isVertical />
        </View>
        <Button variant="gradient" label={t('likes.unlock')} onPress={openPaywall} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  footer: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.m },
  fade: {
    position: 'absolute',
    top: -SPACING.xxl,
    start: 0,
    end: 0,
    height: SPACING.xxl,
    pointerEvents: 'none',
  },
});

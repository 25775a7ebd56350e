import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.receivedBubble} />
      <SkeletonBlock style={styles.ownBubble} />
      <SkeletonBlock style={styles.receivedBubble} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { justifyContent: 'flex-end', gap: SPACING.l, padding: SPACING.m },
  receivedBubble: { width: '70%', height: 64, borderRadius: RADII.group },
  ownBubble: { width: '55%', height: 44, alignSelf: 'flex-end', borderRadius: RADII.group },
});

import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { tileStyles } from './tileStyles.js';

const TILE_COUNT = 6;

export function LikesSkeleton() {
  return (
    <Skeleton style={[tileStyles.grid, tileStyles.wrappedGrid]}>
      {Array.from({ length: TILE_COUNT }, (_value, tileIndex) => (
        <View key={tileIndex} style={tileStyles.cell}>
          <SkeletonBlock style={tileStyles.tile} />
        </View>
      ))}
    </Skeleton>
  );
}

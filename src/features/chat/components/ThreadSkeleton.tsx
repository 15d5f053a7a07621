import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonShape } from '../../../components/Skeleton';
import { radius, spacing } from '../../../theme';

const BUBBLES = [
  { width: '62%', height: 66, isOwn: false },
  { width: '48%', height: 44, isOwn: true },
  { width: '70%', height: 66, isOwn: true },
  { width: '40%', height: 44, isOwn: false },
  { width: '56%', height: 44, isOwn: false },
] as const;

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <SkeletonShape
          key={width}
          width={width}
          height={height}
          borderRadius={radius.xl}
          style={isOwn && styles.own}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
  own: { alignSelf: 'flex-end' },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Shape } from './icons/Icon';

const MOTIF = [
  '......#......',
  '.....###.....',
  '....##.##....',
  '...##...##...',
  '..##..#..##..',
  '.##...#...##.',
  '##..#####..##',
  '.##...#...##.',
  '..##..#..##..',
  '...##...##...',
  '....##.##....',
  '.....###.....',
  '......#......',
];
const MOTIF_PATHS = [
  MOTIF.flatMap((row, y) => [...row].map((cell, x) => (cell === '#' ? `M${x} ${y}h1v1h-1z` : ''))).join(''),
];
const BAND_TILE_SIZE = 26;

export function Logo({ size = 65 }: { size?: number }): ReactElement {
  return <Shape paths={MOTIF_PATHS} gridSize={MOTIF.length} size={size} color="foreground" />;
}

/** A strip of Sadu weave across the screen. */
export function WeaveBand(): ReactElement {
  const tileCount = Math.ceil(useWindowDimensions().width / BAND_TILE_SIZE);
  return (
    <View style={styles.band}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Logo key={index} size={BAND_TILE_SIZE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    marginVertical: 12,
    flexDirection: 'row',
    justifyContent: 'center',
    overflow: 'hidden',
    opacity: 0.2,
  },
});

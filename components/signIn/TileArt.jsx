import { Image } from 'expo-image';
import { View } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

// Positions and sizes are fractions of the picture's width.
const RINGS = [
  { size: 1, fillClass: 'bg-on-brand/5' },
  { size: 0.84, fillClass: 'bg-on-brand/5' },
  { size: 0.76, fillClass: 'bg-brand-highlight/10' },
];

const TILES = [
  {
    source: require('../../assets/tiles/island.svg'),
    left: 0.16,
    top: 0.22,
    size: 0.31,
    rotate: '-12deg',
  },
  {
    source: require('../../assets/tiles/bird.svg'),
    left: 0.5,
    top: 0.18,
    size: 0.29,
    rotate: '9deg',
  },
  {
    source: require('../../assets/tiles/planet.svg'),
    left: 0.22,
    top: 0.55,
    size: 0.27,
    rotate: '7deg',
  },
  {
    source: require('../../assets/tiles/mosaic.svg'),
    left: 0.51,
    top: 0.5,
    size: 0.3,
    rotate: '-8deg',
  },
];

/** Four game boxes on a round table, `width` points wide and high. */
export function TileArt({ width }) {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={[tw`items-center justify-center`, { width, height: width }]}>
      {RINGS.map(({ size, fillClass }) => (
        <View
          key={size}
          style={[
            tw.style('absolute rounded-full', fillClass),
            { width: size * width, height: size * width },
          ]}
        />
      ))}
      {TILES.map(({ source, left, top, size, rotate }) => (
        <View
          key={rotate}
          style={[
            tw`absolute rounded-cover`,
            SHADOWS.floating,
            { left: left * width, top: top * width, transform: [{ rotate }] },
          ]}
        >
          <Image
            source={source}
            style={[tw`rounded-cover`, { width: size * width, height: size * width }]}
          />
        </View>
      ))}
    </View>
  );
}

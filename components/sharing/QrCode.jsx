import { View } from 'react-native';
import { encode } from 'uqr';
import { PALETTE } from '../../constants/palette.mjs';

// Scanners expect dark modules on a light ground, in the dark scheme too.
const { text: MODULE_COLOR, surface: BACKGROUND_COLOR } = PALETTE.light;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns each horizontal run of dark modules as `{ row, column, length }`. */
function listDarkRuns(matrix) {
  return matrix.flatMap((modules, row) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map((match) => ({
      row,
      column: match.index,
      length: match[0].length,
    })),
  );
}

/** Draws `value` at most `maxSize` points wide. A module is whole points, so no seam shows. */
export function QrCode({ value, label, maxSize }) {
  const { data: matrix, size } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const moduleSize = Math.floor(maxSize / size);
  const sideLength = size * moduleSize;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      style={{
        width: sideLength,
        height: sideLength,
        borderRadius: 16,
        backgroundColor: BACKGROUND_COLOR,
      }}
    >
      {listDarkRuns(matrix).map(({ row, column, length }) => (
        <View
          key={`${row} ${column}`}
          style={{
            position: 'absolute',
            top: row * moduleSize,
            left: column * moduleSize,
            width: length * moduleSize,
            height: moduleSize,
            backgroundColor: MODULE_COLOR,
          }}
        />
      ))}
    </View>
  );
}

import times from 'lodash/times';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MAX_ROW_COUNT = 3;

function FreeSeatRow({ label }) {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-12 flex-row items-center gap-3 px-3.5 py-1`}>
      <View
        style={tw`h-9 w-9 items-center justify-center rounded-full border border-dashed border-muted`}
      >
        <Icon name="person-outline" size={16} tone="muted" />
      </View>
      <AppText tone="muted" style={tw`flex-1`}>
        {label}
      </AppText>
    </View>
  );
}

export function FreeSeatRows({ freeSeatCount }) {
  if (freeSeatCount > MAX_ROW_COUNT) return <FreeSeatRow label={`${freeSeatCount} free seats`} />;
  return times(freeSeatCount, (seatIndex) => <FreeSeatRow key={seatIndex} label="Free seat" />);
}

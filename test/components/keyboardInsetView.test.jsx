import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardInsetView } from '../../components/chat/KeyboardInsetView';
import { TAB_BAR_HEIGHT } from '../../components/ui/useBottomInset';

const HOME_BAR_HEIGHT = 34;
const HEADER_HEIGHT = 150;

test.each([
  ['the home bar', undefined, HOME_BAR_HEIGHT],
  ['the tab bar', TAB_BAR_HEIGHT, HOME_BAR_HEIGHT + TAB_BAR_HEIGHT],
])('offsets the keyboard by the header, less %s that it covers', (_, tabBarHeight, barHeight) => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: HOME_BAR_HEIGHT }}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <KeyboardInsetView />
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );

  const layout = { height: Dimensions.get('window').height - HEADER_HEIGHT };
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });

  const { props } = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(props.keyboardVerticalOffset).toBe(HEADER_HEIGHT - barHeight);
});

import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Platform, ScrollView, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { FieldRow } from '../../components/ui/FieldRow';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TabBar } from '../../components/ui/TabBar';
import { ServicesContext } from '../../context/ServicesContext';
import { createTestClock } from '../support/testClock';

const INSETS = { top: 59, left: 0, right: 0, bottom: 34 };
const KEYBOARD_HEIGHT = 400;
const SERVICES = { clock: createTestClock(0) };
const TAB_BAR_PROPS = {
  state: { index: 0, routes: [{ key: 'tables', name: 'tables' }] },
  descriptors: { tables: { options: { title: 'Tables', tabBarIcon: () => null } } },
};

function renderOnPhone(content, { fontScale = 1, isKeyboardVisible = false } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: isKeyboardVisible, height: KEYBOARD_HEIGHT }),
  );
  render(
    <ServicesContext value={SERVICES}>
      <SafeAreaInsetsContext value={INSETS}>{content}</SafeAreaInsetsContext>
    </ServicesContext>,
  );
}

function getTabBar() {
  const accessibilityRole = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
  return screen.UNSAFE_getByProps({ accessibilityRole });
}

describe('safe areas', () => {
  test('the header starts below the status bar', () => {
    renderOnPhone(<ScreenHeader title="Rooms" />);

    expect(screen.root).toHaveStyle({ paddingTop: INSETS.top + 8 });
  });

  test('the footer ends above the home bar', () => {
    renderOnPhone(<ScreenFooter />);

    expect(screen.root).toHaveStyle({ paddingBottom: INSETS.bottom + 12 });
  });

  test('the tab bar floats above the home bar', () => {
    renderOnPhone(<TabBar {...TAB_BAR_PROPS} />);

    expect(getTabBar().props.style).toContainEqual(
      expect.objectContaining({ bottom: INSETS.bottom }),
    );
  });
});

describe('the keyboard', () => {
  test('hides the tab bar', () => {
    renderOnPhone(<TabBar {...TAB_BAR_PROPS} />, { isKeyboardVisible: true });

    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('leaves a form’s focused field above the footer', () => {
    const footerHeight = 150;
    renderOnPhone(<FormScreen title="New table" footer={<Text>Save</Text>} />);

    fireEvent(screen.getByText('Save'), 'layout', {
      nativeEvent: { layout: { height: footerHeight } },
    });

    const { props } = screen.UNSAFE_getByProps({ keyboardShouldPersistTaps: 'handled' });
    expect(props.bottomOffset).toBeGreaterThan(footerHeight - INSETS.bottom);
  });

  test('lifts a sheet by its height, less the home bar that it covers', () => {
    renderOnPhone(<BottomSheet visible title="Rename room" />);

    const { props } = screen.UNSAFE_getByProps({ behavior: 'padding' });
    expect(props.keyboardVerticalOffset).toBe(-INSETS.bottom);
  });

  test('makes a sheet’s footer scroll when it leaves too little height', () => {
    renderOnPhone(<BottomSheet visible footer={<Text>Save</Text>} />, { isKeyboardVisible: true });

    expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('Save')).toBeOnTheScreen();
  });
});

test.each([
  [1, 'row'],
  [2, 'column'],
])('at font scale %i, a FieldRow is a %s', (fontScale, expectedDirection) => {
  renderOnPhone(<FieldRow />, { fontScale });

  expect(screen.root.props.style.flexDirection ?? 'column').toBe(expectedDirection);
});

test.each([
  [1, 0],
  [2, 1],
])('at font scale %i, a sheet scrolls %i footers with its content', (fontScale, expectedCount) => {
  renderOnPhone(<BottomSheet visible footer={<Text>Leave</Text>} />, { fontScale });

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));

  expect(screen.getByText('Leave')).toBeOnTheScreen();
  expect(scrollView.queryAllByText('Leave')).toHaveLength(expectedCount);
});

test.each([
  [1, 'beside', 0],
  [2, 'under', 1],
])('at font scale %i, a row’s accessory is %s its title', (fontScale, _, expectedCount) => {
  renderOnPhone(<ListRow title="Hugo" accessory={<Text>Host</Text>} />, { fontScale });

  const textColumn = within(screen.getByTestId('list-row-text'));

  expect(screen.getByText('Host')).toBeOnTheScreen();
  expect(textColumn.queryAllByText('Host')).toHaveLength(expectedCount);
});

test('a footer limits the font scale of its text', () => {
  renderOnPhone(
    <ScreenFooter>
      <AppText>Sign-up has closed.</AppText>
    </ScreenFooter>,
  );

  expect(screen.getByText('Sign-up has closed.')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('a sheet that a footer opens scales its text in full', () => {
  renderOnPhone(
    <ScreenFooter>
      <BottomSheet visible>
        <AppText>Take a seat?</AppText>
      </BottomSheet>
    </ScreenFooter>,
  );

  expect(screen.getByText('Take a seat?')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a footer scrolls before it covers the screen', () => {
  renderOnPhone(<ScreenFooter />);

  expect(screen.UNSAFE_getByType(ScrollView).props.style.maxHeight).toBeLessThan(844 * 0.6);
});

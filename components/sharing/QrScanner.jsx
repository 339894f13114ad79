import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseLink } from '../../domain/links';
import { useTheme } from '../../hooks/useTheme';
import { MaxFontScaleContext } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
// The viewfinder does not scroll, so larger text would leave its frame no room.
const MAX_FONT_SCALE = 1.3;
const MOUNT_ERROR_TITLE = 'The camera didn’t start';
const INSTRUCTION_NOTICE = {
  tone: 'neutral',
  icon: 'qr-code-outline',
  message: 'Point the camera at the code.',
};
const UNKNOWN_CODE_NOTICE = {
  tone: 'warning',
  message: 'That isn’t a Tablecall code. Try another.',
};

/** Calls `onScan(path)` once, for the first invitation or table code in view. */
export function QrScanner({ onScan }) {
  const { tw } = useTheme();
  const isFocused = useIsFocused();
  const hasScanned = useRef(false);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  useAnnouncement(hasMountError && MOUNT_ERROR_TITLE);

  // The camera reports a code many times a second for as long as it is in view.
  function handleBarcodeScanned({ data }) {
    if (hasScanned.current) return;
    const path = parseLink(data);
    setIsCodeUnknown(!path);
    if (!path) return;
    hasScanned.current = true;
    onScan(path);
  }

  if (hasMountError) {
    return (
      <EmptyState
        icon="camera-outline"
        title={MOUNT_ERROR_TITLE}
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: () => setHasMountError(false) }}
      />
    );
  }

  return (
    <View style={tw`flex-1 bg-scrim`}>
      {isFocused && (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcodeScanned}
          onMountError={() => setHasMountError(true)}
        />
      )}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <Notice {...(isCodeUnknown ? UNKNOWN_CODE_NOTICE : INSTRUCTION_NOTICE)} style={tw`m-4`} />
      </MaxFontScaleContext>
      <View style={tw`flex-1 items-center justify-center pb-6`}>
        <View style={tw`aspect-square w-2/3 max-w-72 rounded-sheet border-4 border-on-brand`} />
      </View>
    </View>
  );
}

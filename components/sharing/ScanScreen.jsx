import { useCameraPermissions } from 'expo-camera';
import { selectionAsync } from 'expo-haptics';
import { useRouter } from 'expo-router';
import { Linking } from 'react-native';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { QrScanner } from './QrScanner';

function CameraPermissionPrompt({ permission, onRequest }) {
  if (permission.status === 'undetermined') {
    return (
      <EmptyState
        icon="qr-code-outline"
        title="Scan with your camera"
        message="Tablecall uses it only to read the code. It takes no pictures."
        action={{ label: 'Continue', onPress: onRequest }}
      />
    );
  }
  return (
    <EmptyState
      icon="camera-outline"
      title="Camera access is off"
      message="Tablecall needs it to scan a code."
      action={
        permission.canAskAgain
          ? { label: 'Allow camera', onPress: onRequest }
          : { label: 'Open system settings', onPress: () => Linking.openSettings() }
      }
    />
  );
}

export function ScanScreen() {
  const router = useRouter();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  useForegroundEffect(refreshPermission);

  function handleScan(path) {
    selectionAsync();
    router.replace(path, { withAnchor: true });
  }

  return (
    <Screen
      title="Scan a QR code"
      subtitle="An invitation or a table"
      leading="close"
      footer={
        <Button
          variant="secondary"
          label="Enter a join code"
          onPress={() => router.dismissTo('/conventions')}
        />
      }
    >
      {permission?.granted && <QrScanner onScan={handleScan} />}
      {permission?.granted === false && (
        <CameraPermissionPrompt permission={permission} onRequest={() => requestPermission()} />
      )}
    </Screen>
  );
}

import { usePushPermission } from '../../hooks/usePushPermission';
import { Notice } from '../ui/Notice';

/** Renders nothing once notifications are allowed. */
export function PermissionNotice({ style }) {
  const { status, requestPermission, openSystemSettings } = usePushPermission();

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title="Notifications are off in system settings"
        message="Your inbox and schedule still update."
        action={{ label: 'Open system settings', onPress: openSystemSettings }}
        style={style}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        tone="info"
        icon="notifications"
        message="Tablecall needs your permission to notify you on this phone."
        action={{ label: 'Allow notifications', onPress: requestPermission }}
        style={style}
      />
    );
  }
  return null;
}

import { Fragment } from 'react';
import { updateSettings } from '../../firebase/profileWrites';
import { useProfileMutation } from '../../hooks/useProfileMutation';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useTheme } from '../../hooks/useTheme';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchField } from '../ui/SwitchField';

const TOGGLES = [
  {
    field: 'pushMyGames',
    label: 'My games',
    hint: 'Seats, changes and replies',
  },
  { field: 'pushNewTables', label: 'New tables', hint: 'When someone opens a table' },
  {
    field: 'remindersEnabled',
    label: 'Reminders',
    hint: '15 minutes before each game',
  },
];

export function NotificationSettings({ profile }) {
  const { tw } = useTheme();
  const { requestPermission } = usePushPermission();
  const {
    mutate: saveSettings,
    variables: lastChange,
    errorMessage,
  } = useProfileMutation(updateSettings);

  function handleToggle(field, isEnabled) {
    saveSettings({ [field]: isEnabled });
    if (isEnabled) requestPermission();
  }

  return (
    <>
      <PermissionNotice />
      <Card padded={false}>
        {TOGGLES.map(({ field, label, hint }, index) => (
          <Fragment key={field}>
            <SwitchField
              bare
              divider={index > 0}
              label={label}
              hint={hint}
              value={profile[field] ?? true}
              onChange={(isEnabled) => handleToggle(field, isEnabled)}
            />
            {errorMessage && field in lastChange && (
              <Notice message={errorMessage} style={tw`mx-2 mb-2`} />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

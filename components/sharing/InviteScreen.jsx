import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Share, useWindowDimensions } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getInvitationLink } from '../../domain/links';
import { formatDateRange } from '../../domain/timeFormat';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { QrCode } from './QrCode';

const QR_SIZE_RATIO = 0.33;
const MAX_QR_SIZE = 264;

function shareInvitation({ name, startDate, endDate, joinCode }) {
  const lines = [
    `Join me at ${name}, ${formatDateRange(startDate, endDate)}.`,
    `Open the Tablecall app and enter the join code ${joinCode}, or use this link:`,
    getInvitationLink(joinCode),
  ];
  return Share.share({ message: lines.join('\n') });
}

export function InviteScreen() {
  const { tw } = useTheme();
  const router = useRouter();
  const { height } = useWindowDimensions();
  const { convention, isOrganizer } = useConvention();
  const { id, name, joinCode } = convention;
  const [copiedCode, setCopiedCode] = useState(null);
  const isCopied = copiedCode === joinCode;
  useAnnouncement(isCopied && 'Join code copied');

  async function handleCopy() {
    await setStringAsync(joinCode);
    setCopiedCode(joinCode);
  }

  return (
    <Screen
      title="Invite people"
      subtitle={name}
      scroll
      footer={
        <Button
          icon="share-outline"
          label="Share invitation"
          onPress={() => shareInvitation(convention)}
        />
      }
    >
      <Card style={tw`items-center pb-1.5`}>
        <QrCode
          value={getInvitationLink(joinCode)}
          label={`QR code of the invitation to ${name}`}
          maxSize={Math.min(MAX_QR_SIZE, height * QR_SIZE_RATIO)}
        />
        <AppText variant="label" tone="muted" style={tw`mt-2`}>
          Join code
        </AppText>
        <AppText
          variant="display"
          accessibilityLabel={[...joinCode].join(' ')}
          maxFontSizeMultiplier={1.4}
          style={tw`pl-1.5 tracking-[6px]`}
        >
          {joinCode}
        </AppText>
        <Button
          variant="text"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={isCopied ? 'Copied' : 'Copy code'}
          onPress={handleCopy}
        />
      </Card>
      {isOrganizer && (
        <Card padded={false}>
          <ListRow
            icon="print-outline"
            title="Print a poster"
            subtitle="Put the code on the wall"
            onPress={() => router.push(`/conventions/${id}/admin/print`)}
          />
        </Card>
      )}
      <AppText variant="caption" tone="muted" style={tw`px-4 text-center`}>
        Anyone with this code can join, see who’s playing and read the chat.
      </AppText>
    </Screen>
  );
}

import { useSharedMembership } from '../../hooks/useSharedMembership';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SkeletonList } from '../ui/Skeleton';
import { useIsLargeText } from '../ui/useIsLargeText';

const AVATAR_SIZE = 36;

export function BlockedUserRow({ userId, onUnblock }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { data: membership, status } = useSharedMembership(userId);
  if (status === 'loading') {
    const skeleton = (
      <SkeletonList rowCount={1} imageSize={AVATAR_SIZE} imageRadius={AVATAR_SIZE / 2} />
    );
    return <QueryState query={{ status }} inline skeleton={skeleton} />;
  }

  const name = membership?.displayName;
  const title =
    name ?? (status === 'ready' ? 'Someone from a past convention' : 'Name not downloaded');
  return (
    <Card padded={false}>
      <ListRow
        leading={!isLargeText && <Avatar name={name} size={AVATAR_SIZE} />}
        title={title}
        accessory={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${title}`}
            variant="text"
            style={tw`-ml-2`}
            onPress={() => onUnblock(userId)}
          />
        }
      />
    </Card>
  );
}

import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { BggCredit } from './BggCredit';

const SKELETON_WIDTHS = ['35%', '60%', '50%', '70%'];

function Hint({ title, message, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1 py-6`}>
      <AppText variant="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText tone="muted" style={tw`text-center`}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** `search` is the result of `useGameSearch`. */
export function GameSearchResults({ search, onSelect }) {
  const { tw } = useTheme();
  const { status, games, error, retry } = search;
  useAnnouncement(status === 'ready' && `${formatCount(games.length, 'game')} found`);
  useAnnouncement(status === 'error' && getErrorMessage(error));

  if (status === 'idle') {
    return (
      <Hint title="What are you playing?" message="Find it on BoardGameGeek, or type any title." />
    );
  }
  if (status === 'error') {
    return (
      <Hint title="Couldn’t search" message={getErrorMessage(error)}>
        <Button variant="text" label="Try again" onPress={() => retry()} />
      </Hint>
    );
  }
  if (games.length === 0) {
    return status === 'loading' ? (
      <View accessible accessibilityRole="progressbar" accessibilityLabel="Searching">
        {SKELETON_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} style={tw`mx-1 my-4.5`} />
        ))}
      </View>
    ) : (
      <Hint title="No games found" message="Check the spelling, or use it as your own title." />
    );
  }

  return (
    <View aria-busy={status === 'loading'} style={status === 'loading' && tw`opacity-60`}>
      {games.map((game, gameIndex) => (
        <ListRow
          key={game.bggId}
          accessibilityLabel={[game.title, game.yearPublished].filter(Boolean).join(', ')}
          title={game.title}
          accessory={<AppText tone="muted">{game.yearPublished}</AppText>}
          trailing={null}
          divider={gameIndex > 0}
          onPress={() => onSelect(game)}
          style={tw`px-1`}
        />
      ))}
      <BggCredit style={tw`self-center`} />
    </View>
  );
}

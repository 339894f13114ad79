import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { BggCredit } from './BggCredit';

function Hint({ title, message }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1 px-4 py-6`}>
      <AppText variant="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText tone="muted" style={tw`text-center`}>
        {message}
      </AppText>
    </View>
  );
}

/** `search` is the result of `useGameSearch`. */
export function GameSearchResults({ search, onSelect }) {
  const { tw } = useTheme();
  const { status, games, error, retry } = search;
  useAnnouncement(status === 'ready' && `${formatCount(games.length, 'game')} found`);

  if (status === 'idle') {
    return (
      <Hint
        title="What are you playing?"
        message="Find it on BoardGameGeek to get its cover and weight, or type any title of your own."
      />
    );
  }
  if (status === 'error') {
    return (
      <Notice
        tone="warning"
        title={getErrorMessage(error)}
        message="You can still use what you typed as the title."
        action={{ label: 'Try again', onPress: () => retry() }}
      />
    );
  }
  if (games.length === 0) {
    return status === 'loading' ? (
      <View accessible accessibilityRole="progressbar" accessibilityLabel="Searching">
        <SkeletonList rowCount={3} imageSize={0} />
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
          trailing={<AppText tone="muted">{game.yearPublished}</AppText>}
          divider={gameIndex > 0}
          onPress={() => onSelect(game)}
          style={tw`px-1`}
        />
      ))}
      <BggCredit style={tw`self-center`} />
    </View>
  );
}

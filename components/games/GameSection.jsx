import { useState } from 'react';
import { View } from 'react-native';
import { formatPlayerRange } from '../../domain/games';
import { formatDuration } from '../../domain/timeFormat';
import { useGame } from '../../hooks/useGame';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { BggCredit } from './BggCredit';

const COLLAPSED_LINE_COUNT = 3;

// A shorter description is shown whole, since "Read more" would take the space that it saves.
const COLLAPSIBLE_LENGTH = 200;

function Description({ text }) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > COLLAPSIBLE_LENGTH;
  return (
    <View>
      <AppText
        tone="muted"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsible && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Read more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={tw`-mb-2 -ml-2 self-start`}
        />
      )}
    </View>
  );
}

function GameDetails({ query }) {
  const { tw } = useTheme();
  const { data: game, status, retry } = query;

  if (status === 'loading') return <Skeleton height={63} radius={12} />;
  if (status === 'error') {
    const action = { label: 'Try again', onPress: () => retry() };
    return <Notice tone="neutral" message="Couldn’t load the game’s details." action={action} />;
  }
  if (!game) {
    return (
      <AppText tone="muted">
        {status === 'offline'
          ? 'The details will load when you’re back online.'
          : 'The details will appear here once BoardGameGeek sends them.'}
      </AppText>
    );
  }

  const playerRange = formatPlayerRange(game);
  const { playingTimeMin, yearPublished, description } = game;
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {playerRange && <Badge icon="people" label={playerRange} />}
        {playingTimeMin && <Badge icon="time" label={formatDuration(playingTimeMin)} />}
        {yearPublished && <Badge icon="calendar" label={String(yearPublished)} />}
      </View>
      {description && <Description text={description} />}
    </>
  );
}

export function GameSection({ bggId }) {
  const { tw } = useTheme();
  const query = useGame(bggId);
  return (
    <>
      <SectionHeader title="About the game" />
      <GameDetails query={query} />
      <BggCredit bggId={bggId} style={tw`-my-2 self-start`} />
    </>
  );
}

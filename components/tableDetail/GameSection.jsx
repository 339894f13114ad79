import { useState } from 'react';
import { View } from 'react-native';
import { formatPlayerRange } from '../../domain/games';
import { formatDuration } from '../../domain/timeFormat';
import { useGame } from '../../hooks/useGame';
import { useTheme } from '../../hooks/useTheme';
import { BggCredit } from '../games/BggCredit';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { SectionQueryState } from './SectionQueryState';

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

function GameDetails({ game }) {
  const { tw } = useTheme();
  if (!game) return <AppText tone="muted">The details will appear here once they arrive.</AppText>;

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
      <SectionQueryState
        query={query}
        subject="the game’s details"
        skeleton={<Skeleton height={63} radius={12} />}
      >
        <GameDetails game={query.data} />
      </SectionQueryState>
      <BggCredit bggId={bggId} style={tw`-my-2 self-start`} />
    </>
  );
}

import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { formatPlayerRange, formatWeight } from '../../domain/games';
import { useGame } from '../../hooks/useGame';
import { useTheme } from '../../hooks/useTheme';
import { GameSearchSheet } from '../games/GameSearchSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Cover } from '../ui/Cover';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { useIsCompact } from '../ui/useIsCompact';
import { useIsLargeText } from '../ui/useIsLargeText';

const COVER_SIZE = 60;

function describeGame({ title, bggId, game, isLoadingDetails, isCompact }) {
  if (!title) return 'Search or type a title';
  if (!bggId) return 'Your own title';
  if (!game) return isLoadingDetails ? 'Getting the details…' : 'Cover and details will follow';
  const weightText = game.weight && `Weight\u00a0${formatWeight(game.weight)}`;
  return [formatPlayerRange(game), weightText].filter(Boolean).join(isCompact ? '\n' : ' · ');
}

function SearchTile() {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-cover bg-success-fill`,
        { width: COVER_SIZE, height: COVER_SIZE },
      ]}
    >
      <Icon name="search" size={26} tone="success" />
    </View>
  );
}

/** `selection` is the result of `useGameSelection`. */
export function GameField({ control, selection }) {
  const { tw } = useTheme();
  const [isSearching, setIsSearching] = useState(false);
  const [title, bggId] = useWatch({ control, name: ['gameTitle', 'gameBggId'] });
  const titleError = useFormState({ control }).errors.gameTitle?.message;
  const error = titleError && !title ? 'Choose a game.' : titleError;
  const game = useGame(bggId).data;
  const { isLoadingDetails, selectGame } = selection;
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const description = describeGame({ title, bggId, game, isLoadingDetails, isCompact });

  function handleClose() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  function handleSelect(selectedGame) {
    selectGame(selectedGame);
    handleClose();
  }

  return (
    <Field error={error}>
      <Card
        accessibilityLabel={title ? `Change the game: ${title}` : 'Choose a game'}
        accessibilityHint={description}
        onPress={() => setIsSearching(true)}
        style={tw.style(
          'flex-row items-center gap-3 p-2.5 pr-3.5',
          isLargeText && 'pl-3.5',
          error && 'border-danger',
        )}
      >
        {!isLargeText &&
          (title ? <Cover title={title} uri={game?.thumbUrl} size={COVER_SIZE} /> : <SearchTile />)}
        <View style={tw`flex-1`}>
          <AppText variant="heading" numberOfLines={3}>
            {title || 'Choose a game'}
          </AppText>
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        </View>
        {title && !isLargeText ? (
          <AppText variant="label" tone="primary">
            Change
          </AppText>
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )}
      </Card>
      <GameSearchSheet
        visible={isSearching}
        initialText={bggId ? '' : title}
        onSelect={handleSelect}
        onClose={handleClose}
      />
    </Field>
  );
}

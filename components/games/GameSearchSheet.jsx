import { useState } from 'react';
import { ScrollView } from 'react-native';
import { shortenTitle } from '../../domain/games';
import { LIMITS } from '../../domain/limits';
import { useGameSearch } from '../../hooks/useGameSearch';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { useIsLargeText } from '../ui/useIsLargeText';
import { GameSearchResults } from './GameSearchResults';

function GameSearch({ initialText, onSelect }) {
  const [text, setText] = useState(initialText);
  const search = useGameSearch(text);
  const isLargeText = useIsLargeText();
  const title = text.trim();
  const customTitleButton = title !== '' && (
    <Button
      compact
      variant="secondary"
      label={`Use “${shortenTitle(title)}” as the title`}
      onPress={() => onSelect({ bggId: null, title })}
    />
  );

  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
        placeholder="Game name"
        value={text}
        onChange={setText}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <GameSearchResults search={search} onSelect={onSelect} />
        {/* With large text, a fixed button would leave the results no room above the keyboard. */}
        {isLargeText && customTitleButton}
      </ScrollView>
      {!isLargeText && customTitleButton}
    </>
  );
}

/** Calls `onSelect({ bggId, title })`. `bggId` is null for a free-text title. */
export function GameSearchSheet({ initialText, onSelect, ...sheetProps }) {
  return (
    <BottomSheet title="Choose a game" scroll={false} {...sheetProps}>
      <GameSearch initialText={initialText} onSelect={onSelect} />
    </BottomSheet>
  );
}

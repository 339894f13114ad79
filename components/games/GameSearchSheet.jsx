import { useState } from 'react';
import { ScrollView } from 'react-native';
import { shortenTitle } from '../../domain/games';
import { LIMITS } from '../../domain/limits';
import { useGameSearch } from '../../hooks/useGameSearch';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { GameSearchResults } from './GameSearchResults';

function GameSearch({ initialText, onSelect }) {
  const [text, setText] = useState(initialText);
  const search = useGameSearch(text);
  const title = text.trim();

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
      </ScrollView>
      {title !== '' && (
        <Button
          compact
          variant="secondary"
          label={`Use “${shortenTitle(title)}” as the title`}
          onPress={() => onSelect({ bggId: null, title })}
        />
      )}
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

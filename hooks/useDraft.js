import noop from 'lodash/noop';
import { useStore } from 'zustand';
import { useConvention } from '../context/ConventionContext';
import { useOutboxStores } from '../context/OutboxContext';

// `threadId` is null for the convention's main channel.

function useDraftKey(threadId) {
  const { convention } = useConvention();
  return threadId ?? convention.id;
}

export function useDraftText(threadId) {
  const { drafts } = useOutboxStores();
  const key = useDraftKey(threadId);
  return useStore(drafts.store, (textsByKey) => textsByKey[key] ?? '');
}

/** Returns the functions that change a draft, without rendering again at every keystroke. */
export function useDraftActions(threadId) {
  const { drafts } = useOutboxStores();
  const key = useDraftKey(threadId);
  const getText = () => drafts.store.getState()[key];

  function setText(text) {
    // When storage is full the draft stays in memory, and sending it reports the failure.
    (text ? drafts.setValue(key, text) : drafts.removeValue(key)).catch(noop);
  }

  return {
    setText,
    appendText: (text) => setText([getText(), text].filter(Boolean).join('\n')),
    suggestText: (text) => setText(getText() ?? text),
  };
}

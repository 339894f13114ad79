import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useConvention } from '../context/ConventionContext';
import { useServices } from '../context/ServicesContext';
import { createClientId } from '../firebase/records';
import { readProgrammeFile } from '../services/programmeFile';
import { importRows, previewRows } from '../services/programmeImport';
import { useCallFunction } from './useCallable';

function getHistoryKey(conventionId) {
  return ['imports', conventionId];
}

/**
 * Returns the two mutations of an import: `previewing` picks a file and yields its preview, or null
 * if the picker is cancelled; `importing` takes that preview. `progress` runs from 0 to 1.
 */
export function useProgrammeImport() {
  const { firestore, pickTextFile } = useServices();
  const { convention } = useConvention();
  const callFunction = useCallFunction();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(null);
  const conventionId = convention.id;

  async function previewFile() {
    const file = await pickTextFile();
    if (!file) return null;
    const { rows, rejectedRows, ignoredHeadings } = await readProgrammeFile(file, convention);
    const changes = await previewRows(callFunction, { conventionId, rows }, setProgress);
    return {
      ...changes,
      importId: createClientId(firestore),
      fileName: file.name,
      unchangedCount: rows.length - changes.createdRows.length - changes.updatedRows.length,
      rejectedRows,
      ignoredHeadings,
    };
  }

  function importPreview({ importId, fileName, createdRows, updatedRows }) {
    const rows = [...createdRows, ...updatedRows];
    return importRows(callFunction, { conventionId, importId, fileName, rows }, setProgress);
  }

  const previewing = useMutation({ mutationFn: previewFile, onSettled: () => setProgress(null) });
  const importing = useMutation({
    mutationFn: importPreview,
    onSettled() {
      setProgress(null);
      queryClient.invalidateQueries({ queryKey: getHistoryKey(conventionId) });
    },
  });

  function resetImport() {
    previewing.reset();
    importing.reset();
  }

  return { previewing, importing, progress, resetImport };
}

/** Returns the react-query result for the convention's imports, newest first. */
export function useImportHistory() {
  const conventionId = useConvention().convention.id;
  const callFunction = useCallFunction();
  return useQuery({
    queryKey: getHistoryKey(conventionId),
    queryFn: async () => (await callFunction('listImports', { conventionId })).imports,
  });
}

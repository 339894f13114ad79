import { useRouter } from 'expo-router';
import { useConvention } from '../../context/ConventionContext';
import { getTablePath } from '../../domain/links';

export function useTableNavigation(tableId) {
  const router = useRouter();
  const conventionId = useConvention().convention.id;
  const conventionPath = `/conventions/${conventionId}`;
  return {
    openEditForm: () => router.push(`${getTablePath(conventionId, tableId)}/edit`),
    openCopyForm: () => router.push(`${conventionPath}/table/new?copyTableId=${tableId}`),
    openThread: () => router.push(`${conventionPath}/thread/${tableId}`),
    returnToTable: () => router.dismissTo(getTablePath(conventionId, tableId)),
    openTableList: () => router.dismissTo(`${conventionPath}/tables`),
  };
}

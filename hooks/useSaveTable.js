import { useMutation } from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { useRef } from 'react';
import { useConvention } from '../context/ConventionContext';
import { getChangedFields } from '../domain/tableForm';
import { useCallFunction } from './useCallable';

// A request without a reply may have committed. Both hooks remember that, so that the next attempt
// leaves the table as the form shows it, even when the values have changed in between.

/** Returns the mutation that creates the table `tableId` from the form's values. */
export function useCreateTable(tableId, postId) {
  const callServerFunction = useCallFunction();
  const conventionId = useConvention().convention.id;
  const mayExistRef = useRef(false);

  return useMutation({
    async mutationFn(values) {
      await callServerFunction('createTable', { ...values, tableId, conventionId, postId });
      if (mayExistRef.current) await callServerFunction('updateTable', { ...values, tableId });
    },
    onError(error) {
      if (error.isOutcomeUnknown) mayExistRef.current = true;
    },
  });
}

/** Returns the mutation that sends the values that differ from `initialValues`. */
export function useUpdateTable(tableId, initialValues) {
  const callServerFunction = useCallFunction();
  const unconfirmedNamesRef = useRef([]);

  return useMutation({
    async mutationFn(values) {
      const changes = {
        ...pick(values, unconfirmedNamesRef.current),
        ...getChangedFields(initialValues, values),
      };
      if (!isEmpty(changes)) await callServerFunction('updateTable', { ...changes, tableId });
    },
    onError(error, values) {
      if (!error.isOutcomeUnknown) return;
      unconfirmedNamesRef.current.push(...Object.keys(getChangedFields(initialValues, values)));
    },
  });
}

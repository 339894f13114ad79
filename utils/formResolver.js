import { zodResolver } from '@hookform/resolvers/zod';
import mapValues from 'lodash/mapValues';
import { getFieldMessage } from '../constants/refusals';

/** Creates a react-hook-form resolver that validates with `schema` and uses the users' wording. */
export function createFormResolver(schema) {
  const resolveSchema = zodResolver(schema);
  return async (...parameters) => {
    const { values, errors } = await resolveSchema(...parameters);
    return {
      values,
      errors: mapValues(errors, (error, field) => ({
        type: 'schema',
        ref: error.ref,
        message: getFieldMessage(field),
      })),
    };
  };
}

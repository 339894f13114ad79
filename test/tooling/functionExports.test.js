import * as deployedFunctions from '../../functions/index.js';
import { createFunctions } from '../../functions/createFunctions.js';

test('the production entry point exports exactly the functions that createFunctions defines', () => {
  const definedFunctions = createFunctions({ secrets: { bgg: [], push: [], signIn: [] } });

  expect(Object.keys(deployedFunctions).sort()).toEqual(Object.keys(definedFunctions).sort());
});

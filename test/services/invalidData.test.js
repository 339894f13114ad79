import omit from 'lodash/omit.js';
import times from 'lodash/times.js';
import { listCallableRequests } from '../../dev/benchmark/callables/requests.js';
import { createFixtureId } from '../../dev/benchmark/fixtures.js';
import { createFunctions } from '../../functions/createFunctions.js';

const OPTIONAL_FIELDS_BY_CALLABLE = {
  createTable: ['gameBggId', 'note'],
  createLfgPost: ['gameTitle'],
  updateLfgPost: ['gameTitle', 'note'],
  createReport: ['note'],
  getRoomSheets: ['roomId'],
  registerDevice: ['timezone'],
  deleteAccount: ['eraseMessages'],
};
const ONLY_REQUIRED_FIELD_BY_CALLABLE = {
  updateTable: 'tableId',
  updateConvention: 'conventionId',
};
const VALUES_OF_EACH_TYPE = [true, 7, 'text', ['text'], { toString: 1 }];

// Without Firestore, a request that passes validation fails its test.
const functions = createFunctions({ secrets: { bgg: [], push: [], signIn: [] } });

const requests = listCallableRequests({
  conventionId: createFixtureId(),
  organizerId: createFixtureId(),
  userIds: times(3, createFixtureId),
  tableIds: times(1, createFixtureId),
  roomIds: times(2, createFixtureId),
  convention: {
    name: 'Harbor Con',
    startDate: '2030-03-15',
    endDate: '2030-03-17',
    timezone: 'UTC',
    signupOpensAt: Date.UTC(2030, 2, 1),
    signupClosesAt: Date.UTC(2030, 2, 18),
    joinCode: 'K7P2QX',
  },
});

function isRequired(name, field) {
  if (name in ONLY_REQUIRED_FIELD_BY_CALLABLE) {
    return field === ONLY_REQUIRED_FIELD_BY_CALLABLE[name];
  }
  return !OPTIONAL_FIELDS_BY_CALLABLE[name]?.includes(field);
}

function listWrongTypes(value) {
  const getType = (other) => (Array.isArray(other) ? 'array' : typeof other);
  return VALUES_OF_EACH_TYPE.filter((other) => getType(other) !== getType(value));
}

function listOversizedValues(value) {
  if (Array.isArray(value)) return [times(20_001, () => value[0])];
  if (typeof value === 'number') return [Number.MAX_SAFE_INTEGER, -1, NaN];
  return typeof value === 'string' ? [value.padEnd(6_000_000, 'a')] : [];
}

function listPaths(value, field) {
  if (typeof value === 'string' && /(Id|Code|token)$/.test(field)) {
    return [`${value}/a`, `${value}/a/b`, `a/${value.slice(2)}`, '../..', `a\\${value.slice(2)}`];
  }
  return field.endsWith('Ids') ? [['a/b']] : [];
}

test('has a valid request for every callable', () => {
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  expect(requests.map(({ name }) => name).toSorted()).toEqual(callableNames.toSorted());
});

describe.each(requests)('$name', ({ callerId, name, data }) => {
  async function expectInvalidField(invalidData, field) {
    const request = { auth: callerId && { uid: callerId }, data: invalidData };
    await expect(functions[name].run(request)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(new RegExp(`^${field}.{1,250}$`)),
      details: { reason: 'invalid-field', field },
    });
  }

  test.each([
    ['a wrong type', listWrongTypes],
    ['an oversized value', listOversizedValues],
    ['a path separator in an id', listPaths],
  ])('names the field that has %s', async (_, listInvalidValues) => {
    for (const [field, value] of Object.entries(data)) {
      for (const invalidValue of listInvalidValues(value, field)) {
        await expectInvalidField({ ...data, [field]: invalidValue }, field);
      }
    }
  });

  test('names a required field that is missing or null', async () => {
    for (const field of Object.keys(data).filter((key) => isRequired(name, key))) {
      await expectInvalidField(omit(data, field), field);
      await expectInvalidField({ ...data, [field]: null }, field);
    }
  });

  test('refuses data that is not an object', async () => {
    for (const invalidData of listWrongTypes(data)) await expectInvalidField(invalidData, 'data');
  });
});

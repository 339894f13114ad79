import { pressButton, pressButtons } from '../steps.js';

const IMPORT_ID = 'demoImport0000000001';

const LONG_FILE_NAME = 'Harbor Con programme, final version with the Sunday changes (3).csv';

const ORGANIZER_SCENE = {
  login: 'organizer',
  path: ({ conventionPath }) => `${conventionPath}/admin/import`,
};

const RESULTS = {
  listImports: { imports: [] },
  previewImport: {
    createdRowIndexes: [0, 1],
    updatedRowIndexes: [2],
    newRoomNames: ['Attic', 'Boathouse', 'Cellar', 'Dock'],
  },
  importTables: { refusedRows: [] },
  finishImport: { tableCount: 2 },
};

function listProgrammeLines(date) {
  return [
    'Id,Game,Room,Date,Start,Duration,Seats,Publisher',
    `1,Catan,Main Hall,${date},18:00,90,4`,
    `2,${'Twilight Imperium '.repeat(6)},Attic,${date},22:00,480,6`,
    `3,Azul,Library,${date},7:00,45,4`,
    `4,Wingspan,Library,${date},20:00,60,5`,
    `5,Werewolf,Main Hall,${date},21:00,60,30`,
    `6,Codenames,Main Hall,${date},after dinner,30,8`,
  ];
}

async function chooseFile(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'programme.csv', mimeType: 'text/csv', buffer });
}

function chooseProgramme(page, { today }) {
  return chooseFile(page, listProgrammeLines(today));
}

async function openPreview(page, context) {
  await chooseProgramme(page, context);
  await page.getByText('2 new tables').waitFor();
}

async function startImport(page, context) {
  await openPreview(page, context);
  await pressButton(page, 'Import 3 tables');
}

const HISTORY_SCENE = {
  height: 1500,
  editRecords({ tables }) {
    const unusedTableFields = {
      importId: IMPORT_ID,
      hostId: null,
      seatedCount: 0,
      reserveCount: 0,
    };
    tables.forEach((table) => Object.assign(table, unusedTableFields));
  },
  results: {
    listImports: {
      imports: [{ importId: IMPORT_ID, fileName: LONG_FILE_NAME, createdAt: Date.now() }],
    },
    undoImport: { withdrawnCount: 37, keptCount: 3 },
  },
};

export default [
  { name: 'start' },
  { name: 'start-offline', isOffline: true },
  { name: 'file-error', steps: (page) => chooseFile(page, ['Game,Room', 'Catan,Main Hall']) },
  { name: 'checking', loading: ['previewImport'], steps: chooseProgramme },
  { name: 'preview', steps: openPreview, height: 1400 },
  {
    name: 'preview-nothing-new',
    results: {
      ...RESULTS,
      previewImport: { createdRowIndexes: [], updatedRowIndexes: [], newRoomNames: [] },
    },
    steps: chooseProgramme,
  },
  {
    name: 'preview-offline',
    async steps(page, context) {
      await openPreview(page, context);
      await page.context().setOffline(true);
    },
  },
  {
    name: 'preview-rooms',
    async steps(page, context) {
      await openPreview(page, context);
      await pressButton(page, /4 new rooms/);
    },
  },
  { name: 'importing', loading: ['importTables'], steps: startImport },
  { name: 'interrupted', failing: ['importTables'], steps: startImport },
  { name: 'result', steps: startImport },
  { name: 'history', ...HISTORY_SCENE },
  { name: 'history-loading', ...HISTORY_SCENE, loading: ['listImports'] },
  { name: 'history-error', ...HISTORY_SCENE, failing: ['listImports'] },
  { name: 'undo', ...HISTORY_SCENE, steps: pressButtons('Undo import') },
  { name: 'undo-result', ...HISTORY_SCENE, steps: pressButtons('Undo import', /^Withdraw/) },
].map((scene) => ({ ...ORGANIZER_SCENE, results: RESULTS, ...scene }));

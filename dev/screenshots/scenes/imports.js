const IMPORT_ID = 'demoImport0000000001';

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
    `3,Azul,Library,${date},19:00,45,4`,
    `4,Wingspan,Library,${date},20:00,60,5`,
    `5,Werewolf,Main Hall,${date},21:00,60,30`,
    `6,Codenames,Main Hall,${date},after dinner,30,8`,
  ];
}

async function chooseFile(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'programme.csv', mimeType: 'text/csv', buffer });
}

async function openPreview(page, { today }) {
  await chooseFile(page, listProgrammeLines(today));
  await page.getByText('2 new tables').waitFor();
}

async function startImport(page, context) {
  await openPreview(page, context);
  await page.getByRole('button', { name: 'Import 3 tables' }).click();
}

const HISTORY_SCENE = {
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
      imports: [{ importId: IMPORT_ID, fileName: 'programme.csv', createdAt: Date.now() }],
    },
  },
};

export default [
  { name: 'start' },
  { name: 'start-offline', isOffline: true },
  { name: 'file-error', steps: (page) => chooseFile(page, ['Game,Room', 'Catan,Main Hall']) },
  { name: 'preview', steps: openPreview, height: 1400 },
  { name: 'importing', loading: ['importTables'], steps: startImport },
  { name: 'interrupted', failing: ['importTables'], steps: startImport },
  { name: 'result', steps: startImport },
  { name: 'history', ...HISTORY_SCENE },
  {
    name: 'undo',
    ...HISTORY_SCENE,
    steps: (page) => page.getByRole('button', { name: 'Undo import' }).click(),
  },
].map((scene) => ({ ...ORGANIZER_SCENE, results: RESULTS, ...scene }));

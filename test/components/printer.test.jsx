import { printAsync } from 'expo-print';
import { printHtml } from '../../services/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printHtml('<p>Poster</p>')).resolves.toBeUndefined();
});

test('a failed print job has a reason that the app can word', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED', message: 'no paper' });

  await expect(printHtml('<p>Poster</p>')).rejects.toMatchObject({ reason: 'print-failed' });
});

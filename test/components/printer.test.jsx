import { printAsync } from 'expo-print';
import { printHtml } from '../../services/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('passes the page margins, which iOS does not take from the CSS', async () => {
  printAsync.mockResolvedValue();

  await printHtml('<p>Poster</p>');

  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p>Poster</p>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printHtml('<p>Poster</p>')).resolves.toBeUndefined();
});

test('a failed print job has a reason that the app can word', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED', message: 'no paper' });

  await expect(printHtml('<p>Poster</p>')).rejects.toMatchObject({ reason: 'print-failed' });
});

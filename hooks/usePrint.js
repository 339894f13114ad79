import { useMutation } from '@tanstack/react-query';
import { PALETTE } from '../constants/palette.mjs';
import { useConvention } from '../context/ConventionContext';
import { useServices } from '../context/ServicesContext';
import { renderPoster } from '../domain/print/poster';
import { renderRoomSheets } from '../domain/print/roomSheets';
import { printHtml } from '../services/printer';
import { useCallFunction } from './useCallable';
import { useTimeFormatter } from './useTimeFormatter';

/** Returns the mutation that prints the open convention's invitation poster. */
export function usePrintPoster() {
  const { convention } = useConvention();
  return useMutation({ mutationFn: () => printHtml(renderPoster(convention, PALETTE.light)) });
}

/** Returns the mutation that prints the sheets of `{ day, roomId }`. Its data is `{ sheetCount }`. */
export function usePrintRoomSheets() {
  const { clock } = useServices();
  const { convention } = useConvention();
  const timeFormatter = useTimeFormatter();
  const callFunction = useCallFunction();

  async function printRoomSheets({ day, roomId }) {
    const conventionId = convention.id;
    const { sheets } = await callFunction('getRoomSheets', { conventionId, day, roomId });
    if (sheets.length > 0) {
      const content = { convention, day, sheets, timeFormatter, now: clock.getNow() };
      await printHtml(renderRoomSheets(content, PALETTE.light));
    }
    return { sheetCount: sheets.length };
  }

  return useMutation({ mutationFn: printRoomSheets });
}

import { printAsync } from 'expo-print';
import { PAGE_MARGIN_PT } from '../domain/print/page';

// Android takes the margins from the page's CSS, and iOS from this option.
const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

/** Opens the system print dialog for `html`. Closing the dialog without printing is no error. */
export async function printHtml(html) {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    if (error.code === 'ERR_PRINT_INCOMPLETE') return;
    throw Object.assign(new Error(`printAsync failed: ${error.message}`), {
      reason: 'print-failed',
    });
  }
}

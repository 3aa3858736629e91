import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Printer {
  /** Opens the system's print dialog. */
  print(html: string): Promise<void>;
  /** Opens the system's share sheet with the page as `<name>.pdf`. */
  sharePdf(html: string, name: string): Promise<void>;
}

// In points. Only iOS reads the margins from here; Android takes them from the page's own style.
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** iOS reports a print dialog that was closed as a failure. */
function wasCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync({ html, ...A4 });
    } catch (error) {
      if (!wasCancelled(error)) throw error;
    }
  },

  async sharePdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    const named = new File(Paths.cache, `${name}.pdf`);

    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

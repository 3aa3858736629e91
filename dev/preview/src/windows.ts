import { XLSX_TYPE } from '@studio/domain/spreadsheets/spreadsheet';
import type { OpenCardPage } from '@studio/phone/src/device/cardPage.ts';
import type { Printer } from '@studio/phone/src/device/printer.ts';
import type { ShareSpreadsheet } from '@studio/phone/src/device/shareSpreadsheet.ts';

async function printInNewTab(html: string): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  tab?.addEventListener('load', () => tab.print());
}

/** The browser's print dialog is also how it saves a PDF. */
export const printer: Printer = { print: printInNewTab, sharePdf: printInNewTab };

export const openCardPage: OpenCardPage = async (url) => {
  window.open(url, 'card-page', 'width=420,height=640');
};

export const shareSpreadsheet: ShareSpreadsheet = async ({ fileName, base64 }) => {
  const link = document.createElement('a');
  link.href = `data:${XLSX_TYPE};base64,${base64}`;
  link.download = fileName;
  link.click();
};

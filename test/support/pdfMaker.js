import { mkdirSync, writeFileSync } from 'node:fs';

import { NativeModules, Platform } from 'react-native';

import { phone } from '../setup/phone';

// Chromium's limit on the data address that Android's web view makes of a page.
const MOST_ENCODED_BYTES = 20 * 2 ** 20;

/**
 * Gives the test phone a PDF maker, which puts its file where the real one does. The "PDF" holds
 * the page that it was made from, or nothing where Android would print a blank one.
 * `after(result)` can delay or fail the answer.
 */
export const installPdfMaker = (after = result => result) =>
  jest.spyOn(NativeModules.HtmlToPdf, 'convert').mockImplementation(async ({ html, fileName }) => {
    const isIos = Platform.OS === 'ios';
    const folder = isIos ? phone.folders.temporary : phone.folders.caches;
    const filePath = `${folder}/${fileName}${isIos ? '' : '4815162342'}.pdf`;
    mkdirSync(folder, { recursive: true });
    const isBlank = !isIos && (Buffer.byteLength(html) * 4) / 3 > MOST_ENCODED_BYTES;
    writeFileSync(filePath, isBlank ? '' : html);
    return after({ filePath });
  });

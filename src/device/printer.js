import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { createQueue } from '../utilities';
import { failAs } from './failAs';
import { photoPath } from './photos/photoStore';
import { claimScratchFolder, PRINTER_DRAFTS, removeLeftovers } from './scratch';
import { openShareSheet } from './shareSheet';

const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const USES_LETTER = /-(US|CA|MX|PH|PR|CL|CO|VE|CR|GT|PA|SV|NI|BZ)(-|$)/;

// iOS alone reads these. Its defaults are a beige page and almost no margin.
const IOS_PAGE = { padding: 40, bgColor: '#FFFFFF' };

// Recent WebKit adds a page's own margin to that padding, and older WebKit ignores it.
const withPrinterMargins = html =>
  Platform.OS === 'ios'
    ? html.replace('</head>', '<style>@page { margin: 0; }</style></head>')
    : html;

// iOS never answers when its web view dies. Android gives up by itself after 30 seconds.
const PATIENCE_MS = 120000;

// The library has one web view: a second call is refused on Android, and orphans the first on iOS.
const inTurn = createQueue();

const convert = options =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The web view did not answer.')), PATIENCE_MS);
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** The library picks the folder, adds digits to the name on Android, and leaves failures behind. */
const writePdf = async (path, options) => {
  try {
    const { filePath } = await convert({
      ...options,
      ...IOS_PAGE,
      fileName: `${PRINTER_DRAFTS.prefix}page`,
    });
    await RNFS.moveFile(filePath, path);
  } finally {
    await removeLeftovers(PRINTER_DRAFTS);
  }
};

/** Resolves to the paths of the copies. */
const copyInto = async (folder, attachments) => {
  for (const { fileName, name } of attachments) {
    await RNFS.copyFile(photoPath(fileName), `${folder}/${name}`).catch(
      failAs('device:cannotWrite')
    );
  }
  return attachments.map(({ name }) => `${folder}/${name}`);
};

export const printer = {
  outputs: ['pdf'],

  /** Makes a PDF and shares it with its `attachments`. The sheet can also print. Gives `false` on cancel. */
  print: async ({ name, html, attachments = [] }, { localeTag, mayHandOver }) => {
    const folder = await claimScratchFolder();
    const path = `${folder.path}/${name}.pdf`;
    const paper = USES_LETTER.test(localeTag) ? LETTER : A4;
    const options = { html: withPrinterMargins(html), ...paper };
    let isHandedOver = false;
    try {
      await inTurn(() => writePdf(path, options)).catch(failAs('insurance:cannotPrint'));
      const copies = await copyInto(folder.path, attachments);
      const shared = copies.length > 0 ? { paths: [path, ...copies] } : { path };
      isHandedOver =
        (await mayHandOver()) && (await openShareSheet({ ...shared, type: 'application/pdf' }));
      return isHandedOver;
    } finally {
      // A receiver may read the file long after the sheet closes, so it stays until the next launch.
      await (isHandedOver ? folder.release() : folder.remove());
    }
  },
};

/** Goes to an empty page of the same origin, so that SQLite lets go of its files. */
const leaveApp = async page => {
  await page.route('**/empty', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/empty');
};

/** Leaves the app, and overwrites the first `text` in the files of the browser's SQLite with zeros. */
const damageDatabase = async (page, text) => {
  await leaveApp(page);
  await page.evaluate(async wanted => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    for (const handle of await Array.fromAsync(
      (await pool.getDirectoryHandle('.opaque')).values()
    )) {
      const content = new TextDecoder('latin1').decode(
        await (await handle.getFile()).arrayBuffer()
      );
      if (content.includes('/jewelry.sqlite\0')) {
        const writer = await handle.createWritable({ keepExistingData: true });
        const position = content.indexOf(wanted);
        await writer.write({ type: 'write', position, data: new Uint8Array(wanted.length) });
        await writer.close();
      }
    }
  }, text);
  await page.goto('/');
};

module.exports = { damageDatabase };

export default {
  logLevel: 'error',
  // The driver reads its .wasm file from beside itself.
  ssr: { noExternal: true, external: ['node-sqlite3-wasm'] },
  build: { rolldownOptions: { output: { format: 'cjs', entryFileNames: 'child.cjs' } } },
};

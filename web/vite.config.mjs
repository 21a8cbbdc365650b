import { gzipSync } from 'node:zlib';
import { defineConfig } from 'vite';

const MAX_GZIPPED_SCRIPT_BYTES = 130000;

function enforceScriptBudget() {
  return {
    name: 'enforce-script-budget',
    generateBundle(_options, bundle) {
      const gzippedBytes = Object.values(bundle)
        .map(file => (file.type === 'chunk' ? gzipSync(file.code).length : 0))
        .reduce((sum, byteCount) => sum + byteCount, 0);
      if (gzippedBytes > MAX_GZIPPED_SCRIPT_BYTES) {
        this.error(
          `gzipped JavaScript is ${gzippedBytes} bytes, limit ${MAX_GZIPPED_SCRIPT_BYTES}`,
        );
      }
    },
  };
}

// Flask renders the HTML and finds the hashed file names in the manifest.
export default defineConfig({
  base: '/assets/',
  plugins: [enforceScriptBudget()],
  build: {
    outDir: '../server/danji/public_orders/static',
    emptyOutDir: true,
    assetsDir: '',
    assetsInlineLimit: 0,
    manifest: 'manifest.json',
    // In-app browsers use the system web view, which is old on phones without updates.
    target: ['chrome99', 'safari15.4'],
    rolldownOptions: {
      input: [`${import.meta.dirname}/src/main.tsx`, `${import.meta.dirname}/../assets/icon.svg`],
    },
  },
});

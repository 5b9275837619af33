import { fileURLToPath } from 'node:url';

import { OperatorError } from '@lucerna/server/operator-error';
import react from '@vitejs/plugin-react';
import {
  build,
  type CommonServerOptions,
  createServer,
  type InlineConfig,
  preview,
  type PreviewServer,
} from 'vite';
import reactNativeWeb from 'vite-plugin-react-native-web';

export interface RunningPreview {
  url: string;
  stop(): Promise<void>;
}

function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'error',
    plugins: [react(), reactNativeWeb()],
  };
}

/** The API is proxied under /api, so that the server needs no CORS. */
function createServerOptions(apiUrl: string, port: number): CommonServerOptions {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '/api/': { target: apiUrl, rewrite: (path) => path.slice('/api'.length) } },
  };
}

function describeServer(server: Pick<PreviewServer, 'resolvedUrls' | 'close'>): RunningPreview {
  return { url: String(server.resolvedUrls?.local[0]), stop: () => server.close() };
}

/** Serves the preview from source, with hot reloading. */
export async function startPreviewServer(apiUrl: string, port: number): Promise<RunningPreview> {
  const server = await createServer({ ...createViteConfig(), server: createServerOptions(apiUrl, port) });
  try {
    return describeServer(await server.listen());
  } catch (error) {
    throw new OperatorError(`Cannot listen on PREVIEW_PORT=${port}: ${(error as Error).message}`);
  }
}

/** React's warnings are included if NODE_ENV is "development". */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    ...createViteConfig(),
    mode: process.env.NODE_ENV,
    build: { outDir: outputDirectory, emptyOutDir: true, minify: process.env.NODE_ENV !== 'development' },
  });
}

/** Serves the result of `buildPreview` on a free port. */
export async function serveBuiltPreview(apiUrl: string, outputDirectory: string): Promise<RunningPreview> {
  return describeServer(
    await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: outputDirectory },
      preview: createServerOptions(apiUrl, 0),
    }),
  );
}

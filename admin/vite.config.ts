import { defineConfig } from "vite";

export default defineConfig({
  // The page is served below the path of handleWebRequest.
  base: "./",
  logLevel: "error",
  esbuild: { jsx: "automatic" },
  build: { emptyOutDir: true, reportCompressedSize: false },
});

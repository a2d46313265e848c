export { CrashBoundary as ErrorBoundary } from "@/components/shell/crash-screen";
export { RootLayout as default } from "@/components/shell/root-layout";

export type ShellServices = object;

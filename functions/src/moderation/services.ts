import { join } from "node:path";

export type ModerationServices = {
  /** The built files of `admin/`. */
  moderatorPageDirectory: string;
};

export function createModerationServices(): ModerationServices {
  // The build puts the page beside the functions' bundle.
  return { moderatorPageDirectory: join(__dirname, "admin") };
}

import { milliseconds } from "date-fns";
import { Directory, type File, Paths } from "expo-file-system";

import type { ColorScheme } from "@/libs/theme/palette";

/** Mapbox's terms allow a device to keep a tile for 30 days, and react-native-maps evicts nothing. */
const MAX_TILE_AGE_MS = milliseconds({ days: 30 });

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, "map-tiles");
}

/** Tiles are stored by zoom and position alone, so each style has its own directory. */
export function getTileCacheUri(colorScheme: ColorScheme): string {
  return new Directory(getCacheDirectory(), colorScheme).uri;
}

function listFiles(directory: Directory): File[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listFiles(entry) : entry,
    );
}

export function deleteExpiredTiles(now: number): void {
  const directory = getCacheDirectory();
  if (!directory.exists) return;
  for (const file of listFiles(directory)) {
    const { modificationTime = 0 } = file.info();
    if (now - modificationTime > MAX_TILE_AGE_MS) file.delete();
  }
}

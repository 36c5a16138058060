import type { FileFormat, FilePoint } from '@tarnway/core/formats/types';
import type { RouteSummary, WaypointFields } from '@tarnway/core/route/types';
import type { ActivityType } from '@tarnway/core/track/types';
import type { ActivitiesController } from '../activities/activities-controller';
import type { RoutesController } from '../routes/types';
import type { WaypointsController } from '../waypoints/types';

export interface FileImportDependencies {
  routes: RoutesController;
  waypoints: WaypointsController;
  activities: ActivitiesController;
}

export type ImportTarget = 'route' | 'activity';

/** A line of the file with at least 2 points. */
export interface PreviewLine {
  name: string;
  activityType: ActivityType;
  points: FilePoint[];
  summary: RouteSummary;
  /** Equal for the same positions in any format, encoding or file name. */
  fingerprint: string;
  /** Only a timed line can become an activity. */
  isTimed: boolean;
  /** The ids of earlier imports of this line. */
  savedIds: Record<ImportTarget, string | null>;
}

export interface ImportPreview {
  title: string;
  format: FileFormat;
  lines: PreviewLine[];
  waypoints: WaypointFields[];
  /** Those of `waypoints` that do not exist as standalone waypoints yet. */
  unsavedWaypoints: WaypointFields[];
}

export interface ImportSelection {
  target: ImportTarget;
  /** In the order of the file. */
  lines: PreviewLine[];
  isCombined: boolean;
  hasWaypoints: boolean;
  /** Null keeps the type of each line. */
  activityType: ActivityType | null;
}

/** What a selection creates. `waypoints` means that no line is selected. */
export interface ImportOutcome {
  kind: ImportTarget | 'waypoints';
  count: number;
}

export interface ImportResult extends ImportOutcome {
  /** The ids of the new routes or activities. */
  ids: string[];
}

export type FileImportState =
  | { step: 'idle' }
  | { step: 'reading' | 'saving'; fileName: string; fraction: number }
  | { step: 'preview'; fileName: string; preview: ImportPreview; selection: ImportSelection }
  | { step: 'failed'; fileName: string; message: string };

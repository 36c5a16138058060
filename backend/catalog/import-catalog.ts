import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { RouteType } from '@tarnway/core/api/search';
import { FileError } from '@tarnway/core/formats/file-error';
import { partition, sumBy } from 'es-toolkit';
import type { Database } from '../database/database';
import { buildCatalogRoutes, MIN_ROUTE_LENGTH_M, type CatalogSource } from './catalog-route';
import { analyzeCatalog, readSourceLengthM, replacePlaces, replaceRoutes } from './catalog-writer';
import type { ImportReport, ProgressLogger } from './import-report';
import { createExtractScanner } from './osm/entities';
import { readExtract } from './osm/read-extract';
import { readRouteFile } from './route-file';
import { createElevationModel } from './srtm';

const SOURCES_PER_PROGRESS_MESSAGE = 500;

interface ImportOptions {
  /** Files and directories. */
  inputPaths: readonly string[];
  /** For a route file that names no activity. */
  defaultType: RouteType;
  logProgress: ProgressLogger;
}

async function listFiles(inputPath: string): Promise<string[]> {
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];
  const entries = await readdir(inputPath, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => !entry.isDirectory()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function classifyInputs(inputPaths: readonly string[]) {
  const filePaths = (await Promise.all(inputPaths.map(listFiles))).flat();
  const [elevationPaths, otherPaths] = partition(filePaths, (filePath) => /\.hgt$/i.test(filePath));
  const [extractPaths, routeFilePaths] = partition(otherPaths, (filePath) => /\.pbf$/i.test(filePath));
  return { elevationPaths, extractPaths, routeFilePaths };
}

/** Each source replaces its earlier import in one transaction, so the command can be repeated beside a live server. */
export async function importCatalog(database: Database, options: ImportOptions): Promise<ImportReport> {
  const { inputPaths, defaultType, logProgress } = options;
  const { elevationPaths, extractPaths, routeFilePaths } = await classifyInputs(inputPaths);
  const elevationModel = createElevationModel(elevationPaths);
  const report: ImportReport = { routeCount: 0, placeCount: 0, skippedItems: [] };

  function recordSkip(label: string, reason: string): void {
    report.skippedItems.push({ label, reason });
  }

  async function importSource(source: CatalogSource): Promise<void> {
    const routes = buildCatalogRoutes(source, elevationModel);
    const lengthM = sumBy(routes, (route) => route.lengthM);
    if (source.isClipped && lengthM < (await readSourceLengthM(database, source.id))) {
      return recordSkip(source.name, 'cut by the edge of the extract, and a longer version is stored');
    }
    if (routes.length < source.lines.length) recordSkip(source.name, `a part shorter than ${MIN_ROUTE_LENGTH_M} m`);
    await replaceRoutes(database, source.id, routes);
    report.routeCount += routes.length;
  }

  async function importExtracts(): Promise<void> {
    const { sources, places, skippedItems } = await readExtract(createExtractScanner(extractPaths), logProgress);
    for (const { label, reason } of skippedItems) recordSkip(label, reason);
    await replacePlaces(database, places);
    report.placeCount = places.length;
    for (const [index, source] of sources.entries()) {
      if (index % SOURCES_PER_PROGRESS_MESSAGE === 0) logProgress(`Storing relation ${index + 1} of ${sources.length}`);
      await importSource(source);
    }
  }

  async function importRouteFile(filePath: string): Promise<void> {
    try {
      const sources = await readRouteFile(filePath, defaultType);
      if (sources.length === 0) recordSkip(filePath, 'no track or route');
      for (const source of sources) await importSource(source);
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      recordSkip(filePath, `unreadable file (${error.code})`);
    }
  }

  if (extractPaths.length > 0) await importExtracts();
  for (const [index, filePath] of routeFilePaths.entries()) {
    logProgress(`File ${index + 1} of ${routeFilePaths.length}: ${filePath}`);
    await importRouteFile(filePath);
  }
  await analyzeCatalog(database);
  return report;
}

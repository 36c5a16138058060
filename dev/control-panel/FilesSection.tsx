import { generateRouteGpx } from '@tarnway/core/formats/gpx-writer';
import { createMemoryFile } from '../stand-ins/fake-file-picker';
import { MAIN_TRAIL } from '../terrain/sample-trails';
import { ButtonControl, FileControl, PanelSection, type SectionProps } from './controls';

export function FilesSection({ standIns: { filePicker } }: SectionProps) {
  async function openFile(file: File) {
    filePicker.emitIncomingFile(createMemoryFile(file.name, new Uint8Array(await file.arrayBuffer())));
  }

  function openSampleRoute() {
    const chunks = generateRouteGpx({ ...MAIN_TRAIL, segmentStartIndexes: [0] }, MAIN_TRAIL.waypoints);
    filePicker.emitIncomingFile(createMemoryFile(`${MAIN_TRAIL.id}.gpx`, [...chunks].join('')));
  }

  return (
    <PanelSection title="Files">
      <FileControl label="Open with Tarnway" onSelect={openFile} />
      <ButtonControl label="Open a sample GPX file" onClick={openSampleRoute} />
    </PanelSection>
  );
}

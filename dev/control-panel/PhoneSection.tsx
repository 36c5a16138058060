import { useStore } from 'zustand';
import { previewStore } from '../browser/preview-store';
import { ButtonControl, CheckboxControl, LogOutput, PanelSection, SelectControl, type SectionProps } from './controls';

export function PhoneSection({ standIns: { appLifecycle, connectivityMonitor, disk, systemLauncher } }: SectionProps) {
  return (
    <PanelSection title="Phone">
      <SelectControl
        label="Network"
        value={useStore(connectivityMonitor.store).mode}
        optionLabels={{ online: 'Online', offline: 'Airplane mode', hanging: 'Hanging' }}
        onChange={(mode) => connectivityMonitor.store.setState({ mode })}
      />
      <SelectControl
        label="Storage"
        value={useStore(disk.store).mode}
        optionLabels={{
          normal: 'Normal',
          low: '5 MB free',
          full: 'Full',
          unreadable: 'Damaged database',
          hanging: 'Hanging database',
        }}
        onChange={(mode) => disk.store.setState({ mode })}
      />
      <SelectControl
        label="Screen size"
        value={useStore(previewStore).screenSize}
        optionLabels={{ '320x568': '320 x 568', '390x844': '390 x 844', '430x932': '430 x 932' }}
        onChange={(screenSize) => previewStore.setState({ screenSize })}
      />
      <CheckboxControl
        label="Screen on"
        value={useStore(appLifecycle.store).isForeground}
        onChange={(isForeground) => appLifecycle.store.setState({ isForeground })}
      />
      <CheckboxControl
        label="Map crashes"
        value={useStore(previewStore).hasMapFault}
        onChange={(hasMapFault) => previewStore.setState({ hasMapFault })}
      />
      <ButtonControl label="Kill and restart the app" onClick={() => location.reload()} />
      <LogOutput label="System log" entries={useStore(systemLauncher.store).log} />
    </PanelSection>
  );
}

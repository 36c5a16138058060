import { useStore } from 'zustand';
import { previewStore } from '../browser/preview-store';
import { CheckboxControl, PanelSection, SelectControl } from './controls';

export function BuildSection() {
  const state = useStore(previewStore);
  return (
    <PanelSection title="Build (applies after a restart)">
      <SelectControl
        label="Platform"
        value={state.platform}
        optionLabels={{ android: 'Android', ios: 'iOS' }}
        onChange={(platform) => previewStore.setState({ platform })}
      />
      <CheckboxControl
        label="Has a backend"
        value={state.hasBackend}
        onChange={(hasBackend) => previewStore.setState({ hasBackend })}
      />
      <CheckboxControl
        label="Has a map key"
        value={state.hasMapKey}
        onChange={(hasMapKey) => previewStore.setState({ hasMapKey })}
      />
    </PanelSection>
  );
}

import { useStore } from 'zustand';
import { CheckboxControl, LogOutput, PanelSection, SelectControl, type SectionProps } from './controls';

export function UploadsSection({ standIns }: SectionProps) {
  const { store } = standIns.activityUploaders;
  const state = useStore(store);
  return (
    <PanelSection title="Upload sites">
      <SelectControl
        label="Upload result"
        value={state.uploadMode}
        optionLabels={{ succeed: 'Succeed', refuse: 'Refuse', hang: 'Hang' }}
        onChange={(uploadMode) => store.setState({ uploadMode })}
      />
      <SelectControl
        label="Link result"
        value={state.linkMode}
        optionLabels={{
          succeed: 'Succeed',
          cancel: 'Cancel',
          accessDenied: 'Deny',
          invalidCredentials: 'Wrong secret',
        }}
        onChange={(linkMode) => store.setState({ linkMode })}
      />
      <CheckboxControl
        label="Sicami as in production (after a restart)"
        value={!state.hasSicamiUploader}
        onChange={(isProduction) => store.setState({ hasSicamiUploader: !isProduction })}
      />
      <LogOutput
        label="Uploaded activities"
        entries={state.remoteActivities.map(({ site, name }) => `${site}: ${name}`)}
      />
    </PanelSection>
  );
}

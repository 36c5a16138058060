import { useStore } from 'zustand';
import { ButtonControl, CheckboxControl, PanelSection, SelectControl, type SectionProps } from './controls';

export function BillingSection({ standIns: { billing } }: SectionProps) {
  const state = useStore(billing.store);
  return (
    <PanelSection title="App store">
      <SelectControl
        label="Store response"
        value={state.behavior}
        optionLabels={{ succeed: 'Succeed', cancel: 'Cancel', fail: 'Fail', hang: 'Hang', unavailable: 'No store' }}
        onChange={(behavior) => billing.store.setState({ behavior })}
      />
      <CheckboxControl
        label="Has a purchase to restore"
        value={state.isSubscribed}
        onChange={(isSubscribed) => billing.store.setState({ isSubscribed })}
      />
      <ButtonControl label="Lapse subscription" onClick={() => billing.reportEntitlement(false)} />
      <ButtonControl label="Renew subscription" onClick={() => billing.reportEntitlement(true)} />
    </PanelSection>
  );
}

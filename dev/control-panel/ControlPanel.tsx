import { AlertsSection } from './AlertsSection';
import { BackendSection } from './BackendSection';
import { BillingSection } from './BillingSection';
import { BuildSection } from './BuildSection';
import { DatabaseSection } from './DatabaseSection';
import { FilesSection } from './FilesSection';
import { GpsSection } from './GpsSection';
import { MotionSection } from './MotionSection';
import { PhoneSection } from './PhoneSection';
import { SampleSection } from './SampleSection';
import { SensorsSection } from './SensorsSection';
import { TimeSection } from './TimeSection';
import { UploadsSection } from './UploadsSection';
import type { SectionProps } from './controls';

export function ControlPanel(sectionProps: SectionProps) {
  return (
    <aside aria-label="Control panel" className="control-panel">
      <SampleSection {...sectionProps} />
      <TimeSection {...sectionProps} />
      <GpsSection {...sectionProps} />
      <PhoneSection {...sectionProps} />
      <AlertsSection {...sectionProps} />
      <SensorsSection {...sectionProps} />
      <MotionSection {...sectionProps} />
      <FilesSection {...sectionProps} />
      <BackendSection {...sectionProps} />
      <UploadsSection {...sectionProps} />
      <BillingSection {...sectionProps} />
      <BuildSection />
      <DatabaseSection {...sectionProps} />
    </aside>
  );
}

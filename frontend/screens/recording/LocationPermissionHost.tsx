import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Column } from '../../components/Flex';
import { InsetList } from '../../components/InsetList';
import { LandscapeIllustration } from '../../components/LandscapeIllustration';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useLocationProblem, type LocationProblem } from './useLocationProblem';

const BENEFITS = [
  { name: 'record', icon: 'radio-button-on', tone: 'record' },
  { name: 'guide', icon: 'navigate', tone: 'route' },
  { name: 'private', icon: 'shield-checkmark', tone: 'success' },
] as const;

interface PromptProps {
  problem: LocationProblem;
  onAnswer(isAccepted: boolean): void;
}

function ExplanationSheet({ problem, onAnswer }: PromptProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Sheet
      isOpen
      title={problem.title}
      description={problem.message}
      onClose={() => onAnswer(false)}
      footer={<Button isFlexible label={t('location.actions.continue')} onPress={() => onAnswer(true)} />}
    >
      {!isNarrow && (
        <Column align="center">
          <LandscapeIllustration size={168} variant="summit" />
        </Column>
      )}
      <InsetList>
        {BENEFITS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`location.benefits.${name}.title`)}
            subtitle={t(`location.benefits.${name}.message`)}
          />
        ))}
      </InsetList>
    </Sheet>
  );
}

function SettingsDialog({ problem: { title, message, action }, onAnswer }: PromptProps) {
  function openSettings(): void {
    onAnswer(false);
    action.onPress();
  }

  return (
    <Dialog
      isOpen
      icon="location"
      title={title}
      message={message}
      confirmButton={{ label: action.label, onPress: openSettings }}
      onClose={() => onAnswer(false)}
    />
  );
}

/** Shows the prompt of `location.requestPermission`. */
export function LocationPermissionHost() {
  const { location } = useRuntime();
  const isPromptVisible = useStoreValue(location.store, (state) => state.isPromptVisible);
  const problem = useLocationProblem();
  if (!isPromptVisible || !problem) return null;
  const Prompt = problem.needsSettings ? SettingsDialog : ExplanationSheet;
  return <Prompt problem={problem} onAnswer={location.answerPrompt} />;
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createGisInputs } from '../../features/gis-tool/gis-inputs';
import { formatClipboardText, solveGisTask } from '../../features/gis-tool/solve-gis-task';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { UNIT_SYSTEMS } from '../../i18n/formatter';
import { GisInputCard } from './GisInputCard';
import { GisPromptCard } from './GisPromptCard';
import { GisResultCard } from './GisResultCard';

const MODES = ['distance', 'intersection', 'projection', 'conversion'] as const;
const INTERSECTION_KINDS = ['lines', 'bearings'] as const;

export function GisToolScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const copyText = useCopyText();
  const [mode, setMode] = useState<(typeof MODES)[number]>('distance');
  const [intersectionKind, setIntersectionKind] = useState<(typeof INTERSECTION_KINDS)[number]>('lines');
  const [inputs, setInputs] = useState(() => createGisInputs(UNIT_SYSTEMS[formatter.units].shortUnitM));
  const task = mode === 'intersection' ? intersectionKind : mode;
  const result = useMemo(() => solveGisTask(task, inputs, formatter), [task, inputs, formatter]);

  const [copyResult] = useAsyncAction(async () => {
    if (result) copyText(await formatClipboardText(task, result));
  });

  function swapPoints() {
    const { points } = inputs;
    setInputs({ ...inputs, points: { ...points, A: points.B, B: points.A } });
  }

  const footer = (
    <>
      {task === 'distance' && (
        <Button variant="tinted" icon="swap-vertical" label={t('gisTool.swap')} onPress={swapPoints} />
      )}
      <Button
        isFlexible
        icon="copy-outline"
        label={t('gisTool.copy')}
        isDisabled={!result || !!result.failure}
        onPress={copyResult}
      />
    </>
  );
  return (
    <Screen title={t('gisTool.title')} footer={footer}>
      <SegmentedControl
        label={t('gisTool.mode')}
        options={MODES.map((value) => ({ value, label: t(`gisTool.modes.${value}`) }))}
        selectedValue={mode}
        onSelect={setMode}
      />
      {mode === 'intersection' && (
        <ChipGroup
          label={t('gisTool.intersectionKind')}
          options={INTERSECTION_KINDS.map((value) => ({ value, label: t(`gisTool.intersectionKinds.${value}`) }))}
          selectedValue={intersectionKind}
          onSelect={setIntersectionKind}
        />
      )}
      <GisInputCard key={task} task={task} inputs={inputs} onChange={setInputs} />
      {result ? <GisResultCard task={task} result={result} /> : <GisPromptCard task={task} />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoordinateInput } from '../../components/coordinate-input/CoordinateInput';
import { Column, Row } from '../../components/Flex';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import {
  parseBearingField,
  parseDistanceField,
  type GisInputs,
  type GisTask,
  type InputLetter,
} from '../../features/gis-tool/gis-inputs';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { UNIT_SYSTEMS } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { PointBadge } from './PointBadge';

interface FieldProps {
  inputs: GisInputs;
  onChange(updateInputs: (inputs: GisInputs) => GisInputs): void;
}

function PointField({ letter, inputs, onChange }: FieldProps & { letter: InputLetter }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap="xs" align="flex-start">
      {!isNarrow && (
        <View style={styles.badge}>
          <PointBadge letter={letter} />
        </View>
      )}
      <Column isFlexible>
        <CoordinateInput
          label={t('gisTool.point', { letter })}
          letter={letter}
          position={inputs.points[letter]}
          onChange={(position) =>
            onChange((current) => ({ ...current, points: { ...current.points, [letter]: position } }))
          }
        />
      </Column>
    </Row>
  );
}

function BearingField({ letter, inputs: { bearingTexts }, onChange }: FieldProps & { letter: 'A' | 'B' }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('gisTool.bearingFrom', { letter })}
      value={bearingTexts[letter]}
      error={parseBearingField(bearingTexts[letter]).error}
      inputMode="decimal"
      accessory={
        <AppText variant="small" tone="neutral">
          {t('gisTool.bearingUnit')}
        </AppText>
      }
      onChangeText={(text) =>
        onChange((current) => ({ ...current, bearingTexts: { ...bearingTexts, [letter]: text } }))
      }
    />
  );
}

function DistanceField({ inputs, onChange }: FieldProps) {
  const { t } = useTranslation();
  const { shortUnitM, longUnitM, shortUnit, longUnit } = UNIT_SYSTEMS[useFormatter().units];
  const unitOptions = [
    { value: shortUnitM, label: t(`common.units.${shortUnit}`) },
    { value: longUnitM, label: t(`common.units.${longUnit}`) },
  ];
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <TextField
          label={t('gisTool.results.distance')}
          value={inputs.distanceText}
          error={parseDistanceField(inputs).error}
          inputMode="decimal"
          onChangeText={(distanceText) => onChange((current) => ({ ...current, distanceText }))}
        />
      </Column>
      <View style={styles.unitControl}>
        <SegmentedControl
          label={t('gisTool.distanceUnit')}
          options={unitOptions}
          selectedValue={inputs.distanceUnitM}
          onSelect={(distanceUnitM) => onChange((current) => ({ ...current, distanceUnitM }))}
        />
      </View>
    </Row>
  );
}

export function GisInputCard({ task, ...fieldProps }: FieldProps & { task: GisTask }) {
  const { t } = useTranslation();
  switch (task) {
    case 'distance':
    case 'conversion':
      return (
        <Card>
          <AppText variant="label">{t(`gisTool.headings.${task}`)}</AppText>
          <PointField letter="A" {...fieldProps} />
          {task === 'distance' && <PointField letter="B" {...fieldProps} />}
        </Card>
      );
    case 'lines':
      return (
        <Card>
          <AppText variant="label">{t('gisTool.headings.firstLine')}</AppText>
          <PointField letter="A" {...fieldProps} />
          <PointField letter="B" {...fieldProps} />
          <AppText variant="label">{t('gisTool.headings.secondLine')}</AppText>
          <PointField letter="C" {...fieldProps} />
          <PointField letter="D" {...fieldProps} />
        </Card>
      );
    case 'bearings':
      return (
        <Card>
          <PointField letter="A" {...fieldProps} />
          <BearingField letter="A" {...fieldProps} />
          <PointField letter="B" {...fieldProps} />
          <BearingField letter="B" {...fieldProps} />
        </Card>
      );
    case 'projection':
      return (
        <Card>
          <AppText variant="label">{t('gisTool.headings.projection')}</AppText>
          <PointField letter="A" {...fieldProps} />
          <BearingField letter="A" {...fieldProps} />
          <DistanceField {...fieldProps} />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.md, marginLeft: -spacing.xs },
  unitControl: { width: 112, marginTop: spacing.xs },
});

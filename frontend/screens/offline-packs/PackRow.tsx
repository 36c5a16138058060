import { computeProgressFraction, isPackPending, type OfflinePack } from '@tarnway/core/tiles/pack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RenameDialog } from '../../components/RenameDialog';
import { RoundButton } from '../../components/RoundButton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatByteCount, formatNumber } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { DeletePackDialog } from './DeletePackDialog';
import { formatZoomRange, toPercent } from './pack-text';
import { PackSheet } from './PackSheet';
import { usePackStatus } from './usePackStatus';

const ACTION_ICONS = { pause: 'pause', resume: 'play', retry: 'refresh' } as const;

function PauseResumeButton({ pack }: { pack: OfflinePack }) {
  const { t } = useTranslation();
  const { pausePack, resumePack } = useRuntime().offlinePacks;
  const resumeAction = pack.state === 'failed' ? 'retry' : 'resume';
  const action = isPackPending(pack) ? 'pause' : resumeAction;
  const [runAction] = useAsyncAction(() => (action === 'pause' ? pausePack(pack.id) : resumePack(pack.id)));
  const label = t(`offlinePacks.actions.${action}`, { name: pack.name });
  return (
    <RoundButton
      size="small"
      variant="plain"
      tone="action"
      icon={ACTION_ICONS[action]}
      label={label}
      onPress={runAction}
    />
  );
}

function DownloadProgress({ pack }: { pack: OfflinePack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tone } = usePackStatus(pack);
  const fraction = computeProgressFraction(pack);
  const counts = {
    percent: toPercent(fraction),
    stored: formatNumber(pack.storedTileCount),
    total: formatNumber(pack.tileCount),
  };
  return (
    <Column gap="xs" style={styles.progress}>
      <ProgressBar fraction={fraction} tone={tone} label={t('offlinePacks.progressLabel', { name: pack.name })} />
      <AppText variant="caption" tone="neutral">
        {t('offlinePacks.progress', counts)}
      </AppText>
      {pack.failure && (
        <AppText variant="caption" tone="danger">
          {t(`offlinePacks.failures.${pack.failure}`)}
        </AppText>
      )}
    </Column>
  );
}

/** A pack in an inset list, with its download controls and its sheet of details. */
export function PackRow({ pack }: { pack: OfflinePack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offlinePacks } = useRuntime();
  const { icon, tone, label, isLocked } = usePackStatus(pack);
  const isNarrow = useIsNarrowScreen();
  const [modal, setModal] = useState<'details' | 'rename' | 'delete' | null>(null);
  const closeModal = () => setModal(null);
  const isDone = pack.state === 'done';
  const facts = {
    state: label,
    source: pack.sourceName,
    zooms: formatZoomRange(pack),
    size: formatByteCount(pack.bytes).text,
  };
  return (
    <Column style={styles.row}>
      <Row gap="xs">
        <Column isFlexible style={!isDone && styles.besideControls}>
          <ListRow
            icon={isNarrow && !isDone ? undefined : icon}
            tone={tone}
            title={pack.name}
            subtitle={t('offlinePacks.summary', facts)}
            accessory={isDone ? undefined : false}
            onPress={() => setModal('details')}
          />
        </Column>
        {!isDone && !isLocked && <PauseResumeButton pack={pack} />}
        {!isDone && (
          <RoundButton
            size="small"
            variant="plain"
            icon="close"
            label={t('offlinePacks.actions.cancel', { name: pack.name })}
            onPress={() => setModal('delete')}
          />
        )}
      </Row>
      {!isDone && <DownloadProgress pack={pack} />}
      {modal === 'details' && (
        <PackSheet
          pack={pack}
          onRename={() => setModal('rename')}
          onDelete={() => setModal('delete')}
          onClose={closeModal}
        />
      )}
      {modal === 'rename' && (
        <RenameDialog
          title={t('offlinePacks.renameTitle')}
          initialName={pack.name}
          onRename={(name) => offlinePacks.renamePack(pack.id, name)}
          onClose={closeModal}
        />
      )}
      {modal === 'delete' && <DeletePackDialog pack={pack} onClose={closeModal} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.inset },
  // Removes the gap and the padding that a list row leaves for its chevron.
  besideControls: { marginRight: -spacing.xl },
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));

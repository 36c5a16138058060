import type { RouteOverview } from '@tarnway/core/route/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { RenameDialog } from '../../components/RenameDialog';
import { RoundButton } from '../../components/RoundButton';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Opens the sheet with Reverse, Rename, Export GPX and Delete. */
export function RouteActionsButton({ route }: { route: RouteOverview }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { routes, toasts } = useRuntime();
  const [openLayer, setOpenLayer] = useState<'actions' | 'rename' | null>(null);
  const closeLayer = () => setOpenLayer(null);
  const spinner = <ActivityIndicator aria-hidden size={18} />;

  const [reverseRoute, isReversing] = useAsyncAction(async () => {
    await routes.reverseRoute(route.id);
    closeLayer();
    toasts.showToast({ message: t('routes.reversed') });
  });
  const [exportRoute, isExporting] = useAsyncAction(async () => {
    await routes.exportRoute(route.id);
    closeLayer();
  });
  const [deleteRoute] = useAsyncAction(async () => {
    closeLayer();
    navigation.goBack();
    await routes.deleteRoute(route.id);
  });

  return (
    <>
      <RoundButton
        tone="action"
        icon="ellipsis-horizontal"
        label={t('routes.actions.more')}
        onPress={() => setOpenLayer('actions')}
      />
      <Sheet isOpen={openLayer === 'actions'} title={route.name} onClose={closeLayer}>
        <InsetList>
          <ListRow
            icon="swap-vertical"
            tone="route"
            title={t('routes.actions.reverse')}
            subtitle={t('routes.actions.reverseHint')}
            accessory={isReversing && spinner}
            onPress={reverseRoute}
          />
          <ListRow
            icon="create-outline"
            title={t('common.actions.rename')}
            accessory={false}
            onPress={() => setOpenLayer('rename')}
          />
          <ListRow
            icon="share-outline"
            tone="success"
            title={t('routes.actions.export')}
            subtitle={t('routes.actions.exportHint')}
            accessory={isExporting && spinner}
            onPress={exportRoute}
          />
          <ListRow
            isDestructive
            icon="trash"
            title={t('common.actions.delete')}
            subtitle={t('routes.actions.deleteHint')}
            accessory={false}
            onPress={deleteRoute}
          />
        </InsetList>
      </Sheet>
      {openLayer === 'rename' && (
        <RenameDialog
          title={t('routes.actions.renameTitle')}
          initialName={route.name}
          onRename={(name) => routes.renameRoute(route.id, name)}
          onClose={closeLayer}
        />
      )}
    </>
  );
}

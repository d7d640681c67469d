import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { ListCard } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { t } from '../../i18n/index.js';
import { allDataDeleted } from '../../store/slices/storageSlice.js';

export function PrivacySettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();

  async function confirmDeleteAll() {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
    });
    if (isConfirmed) dispatch(allDataDeleted());
  }

  return (
    <>
      <SectionHeader title={t('settings.privacy')} />
      <ListCard>
        <ListRow
          hasChevron
          leading={<Icon name="shield-check-outline" />}
          title={t('privacy.title')}
          subtitle={t('settings.privacySubtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<Icon name="trash-can-outline" tone="urgent" />}
          title={t('settings.deleteAll')}
          tone="urgent"
          onPress={confirmDeleteAll}
        />
      </ListCard>
    </>
  );
}

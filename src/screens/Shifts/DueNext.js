import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { ListCard } from '../../components/Card.js';
import { DueRow } from '../../components/due/DueRow.js';
import { RemindersBlockedCard } from '../../components/due/RemindersBlockedCard.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { isItemOverdue } from '../../domain/due/listDueItems.js';
import { useNow } from '../../hooks/useNow.js';
import { useReminderSetting } from '../../hooks/useReminderSetting.js';
import { t } from '../../i18n/index.js';
import { selectDueItems, selectUntimedMedications } from '../../store/selectors/dueSelectors.js';

const VISIBLE_ITEM_COUNT = 3;

/** The home screen's section: the soonest items, and a count of the overdue ones that it omits. */
export function DueNext() {
  const navigation = useNavigation();
  const now = useNow();
  const items = useSelector(selectDueItems);
  const untimedCount = useSelector(selectUntimedMedications).length;
  const { isBlocked, setRemindersEnabled } = useReminderSetting();
  const isEmpty = items.length === 0;
  const hiddenOverdueItems = items
    .slice(VISIBLE_ITEM_COUNT)
    .filter((item) => isItemOverdue(item, now));

  function openDueList() {
    navigation.navigate('Due');
  }

  return (
    <>
      <SectionHeader
        title={t('due.title')}
        action={!isEmpty && { label: t('due.seeAll'), onPress: openDueList }}
      />
      <ListCard>
        {items.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
          <DueRow key={item.id} item={item} now={now} />
        ))}
        {isEmpty && (
          <ListRow
            leading={<IconTile icon="clock-check-outline" />}
            title={t('due.emptyTitle')}
            subtitle={t('due.emptyMessage')}
          />
        )}
      </ListCard>
      {hiddenOverdueItems.length > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          trailingIcon="chevron-right"
          onPress={openDueList}
        >
          {t('due.moreOverdue', { count: hiddenOverdueItems.length })}
        </Banner>
      )}
      {untimedCount > 0 && (
        <Banner
          tone="action"
          icon="clock-edit-outline"
          trailingIcon="chevron-right"
          onPress={openDueList}
        >
          {t('due.untimedCount', { count: untimedCount })}
        </Banner>
      )}
      {isBlocked && <RemindersBlockedCard onDisable={() => setRemindersEnabled(false)} />}
    </>
  );
}

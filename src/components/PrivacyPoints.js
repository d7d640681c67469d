import { StyleSheet } from 'react-native';

import { t } from '../i18n/index.js';
import { ListCard } from './Card.js';
import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';

/** `iconsByPointKey` selects and orders entries of `privacy.points`. */
export function PrivacyPoints({ iconsByPointKey }) {
  return (
    <ListCard>
      {Object.entries(iconsByPointKey).map(([pointKey, icon]) => (
        <ListRow
          key={pointKey}
          accessible
          leading={<IconTile icon={icon} tone="action" />}
          title={t(`privacy.points.${pointKey}.title`)}
          subtitle={t(`privacy.points.${pointKey}.message`)}
          style={styles.point}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
});

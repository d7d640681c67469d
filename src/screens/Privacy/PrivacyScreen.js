import { PrivacyPoints } from '../../components/PrivacyPoints.js';
import { Screen, ScreenContent } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { t } from '../../i18n/index.js';

const SENT_POINTS = {
  reports: 'creation',
  dictation: 'microphone',
  redaction: 'incognito',
  service: 'server',
};
const KEPT_POINTS = {
  onPhone: 'cellphone-lock',
  neverSent: 'eye-off-outline',
  sharing: 'share-variant-outline',
};

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScreenContent>
        <SectionHeader title={t('privacy.sent')} />
        <PrivacyPoints iconsByPointKey={SENT_POINTS} />
        <SectionHeader title={t('privacy.kept')} />
        <PrivacyPoints iconsByPointKey={KEPT_POINTS} />
      </ScreenContent>
    </Screen>
  );
}

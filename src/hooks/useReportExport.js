import { useStore } from 'react-redux';

import { selectReportText } from '../store/selectors/reportSelectors.js';
import { useTextExport } from './useTextExport.js';

export function useReportExport(report) {
  const store = useStore();
  const { copyText, shareText } = useTextExport();
  return {
    copyReport: () => copyText(selectReportText(store.getState(), report)),
    shareReport: () => shareText(selectReportText(store.getState(), report)),
  };
}

import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice';
import { listImportWarnings } from './sourcePhrases';

export default function ImportWarnings({ result, style }) {
  const { t } = useTranslation();
  return listImportWarnings(t, result).map((message) => (
    <Notice key={message} tone="amber" message={message} style={style} />
  ));
}

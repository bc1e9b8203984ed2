import { useTranslation } from 'react-i18next';

import { ScrollPage } from '../../components/ScrollPage';
import type { RootScreenProps } from '../../navigation/routes';
import type { RunRequest } from '../../road/types';
import { Confetti } from './Confetti';
import { ResultActions } from './ResultActions';
import { ResultHeading } from './ResultHeading';
import { getResultKind } from './resultKind';
import { SignsMet } from './SignsMet';
import { ViolationList } from './ViolationList';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { summary } = route.params;
  const kind = getResultKind(summary);

  // After the first tap of a double tap, this screen is no longer focused.
  function startRun(request: RunRequest) {
    if (navigation.isFocused()) navigation.replace('Drive', { request });
  }

  function closeResult() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <ScrollPage
        title={t(`result.title.${kind}`)}
        onClose={closeResult}
        footer={<ResultActions summary={summary} onStartRun={startRun} onClose={closeResult} />}
      >
        <ResultHeading summary={summary} kind={kind} />
        {summary.violations.length > 0 && <ViolationList summary={summary} />}
        {summary.signs.length > 0 && <SignsMet signs={summary.signs} />}
      </ScrollPage>
      {(kind === 'threeStars' || summary.isNewRecord) && <Confetti />}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScrollPage } from '../../components/ScrollPage';
import type { RootScreenProps } from '../../navigation/routes';
import type { RunRequest } from '../../road/types';
import { Confetti } from './Confetti';
import { ResultActions } from './ResultActions';
import { ResultHeading } from './ResultHeading';
import { getResultKind } from './resultKind';
import { RouteProgress } from './RouteProgress';
import { SignsMet } from './SignsMet';
import { ViolationList } from './ViolationList';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { summary } = route.params;
  const { request, outcome, violations, signs } = summary;
  const kind = getResultKind(summary);
  const hasHeadingIllustration = request.mode === 'practice' || request.mode === 'retry';

  // After the first tap of a double tap, this screen is no longer focused.
  function startRun(nextRequest: RunRequest) {
    if (navigation.isFocused()) navigation.replace('Drive', { request: nextRequest });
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
        {request.mode === 'level' && outcome === 'timeout' && (
          <RouteProgress levelId={request.levelId} distanceM={summary.distanceM} />
        )}
        {violations.length > 0 && <ViolationList summary={summary} />}
        {signs.length > 0 && <SignsMet signs={signs} />}
        {!hasHeadingIllustration && violations.length === 0 && signs.length === 0 && (
          <EmptyState
            illustration="car"
            title={t('result.noSignsTitle')}
            message={t('result.noSignsMessage')}
          />
        )}
      </ScrollPage>
      {(kind === 'threeStars' || summary.isNewRecord) && <Confetti />}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/ListPage';
import { PageTitle } from '../../components/PageTitle';
import { useMistakes } from '../../hooks/queries/useMistakes';
import type { RootScreenProps } from '../../navigation/routes';
import { renderMistakeRow } from './MistakeRow';

export function RunMistakesScreen({ navigation, route }: RootScreenProps<'RunMistakes'>) {
  const { t } = useTranslation();
  const mistakes = useMistakes().filter(({ runId }) => runId === route.params.runId);

  return (
    <ListPage
      title={t('mistakes.runTitle')}
      onBack={navigation.goBack}
      header={<PageTitle title={t('mistakes.runTitle')} />}
      items={mistakes}
      renderItem={renderMistakeRow}
      emptyState={
        <EmptyState
          illustration="greenLight"
          title={t('mistakes.emptyRunTitle')}
          message={t('mistakes.emptyRunMessage')}
          action={{ label: t('mistakes.backToResult'), onPress: navigation.goBack }}
        />
      }
    />
  );
}

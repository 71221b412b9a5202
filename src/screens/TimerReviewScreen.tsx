import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { TimeEntryForm } from '../components/entryEditor/TimeEntryForm';
import { useDescribeEntryError } from '../components/entryEditor/useDescribeEntryError';
import { Banner } from '../components/ui/Banner';
import { Screen } from '../components/ui/layout/Screen';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useFeedback } from '../hooks/useFeedback';
import { useRunAction } from '../hooks/useRunAction';
import { selectOrderById } from '../store/selectors';
import { getTimerReview } from '../store/timer/getTimerReview';
import { discardTimer, saveReviewedTimer } from '../store/timer/timerThunks';
import type { RootScreenProps } from '../types/navigation';

export function TimerReviewScreen({ navigation, route }: RootScreenProps<'TimerReview'>) {
  const nextTarget = route.params?.nextTarget;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { requestConfirmation } = useFeedback();
  const describeEntryError = useDescribeEntryError();
  const [review] = useState(() => dispatch(getTimerReview()));
  const aggregate = useAppSelector(state => review && selectOrderById(state, review.orderId));

  async function handleDiscardPress() {
    const isConfirmed = await requestConfirmation({
      title: t('entryEditor.review.discardTitle'),
      message: t('entryEditor.review.discardMessage'),
      confirmLabel: t('entryEditor.review.discardConfirm'),
      isDestructive: true,
    });
    return isConfirmed && (await runAction(dispatch(discardTimer(nextTarget)))).ok;
  }

  if (!review || !aggregate) {
    return (
      <Screen title={t('entryEditor.review.title')} leading="close">
        <EmptyState
          icon="timer-off-outline"
          title={t('errors.timerNotRunning')}
          message={t('entryEditor.review.noTimerMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <TimeEntryForm
      title={t('entryEditor.review.title')}
      order={aggregate.order}
      defaultValues={review.values}
      original={review.times}
      notice={
        <Banner
          tone="warning"
          icon="timer-alert-outline"
          title={review.reason ? describeEntryError(review.reason) : undefined}
          message={t('entryEditor.review.keepsRunning')}
        />
      }
      onSave={values => dispatch(saveReviewedTimer(values, nextTarget))}
      removal={{ label: t('common.discard'), onPress: handleDiscardPress }}
    />
  );
}

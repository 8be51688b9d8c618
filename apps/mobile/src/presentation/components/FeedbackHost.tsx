import { phrase } from '@smart-community/core/phrase';
import { useEffect, type ReactElement } from 'react';
import { useFeedback } from '../stores/feedback';
import { ActionButton } from './Buttons';
import { Sheet } from './Sheet';
import { ToastView } from './ToastView';
import { Words } from './Words';

/** Draws the one toast and the one question that can be up at a time. */
export function FeedbackHost(): ReactElement {
  const { toast, question, sheets } = useFeedback();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useFeedback.setState({ toast: null }),
      toast.tone === 'good' ? 2500 : 6000,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <>
      {toast && sheets.length === 0 && <ToastView {...toast} />}
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          {question.message ? <Words tone="quiet">{question.message}</Words> : null}
          <ActionButton
            label={question.action}
            variant={question.isDestructive ? 'danger' : 'primary'}
            onPress={() => question.answer(true)}
          />
          <ActionButton
            label={phrase('Cancel', '取消')}
            variant="quiet"
            onPress={() => question.answer(false)}
          />
        </Sheet>
      )}
    </>
  );
}

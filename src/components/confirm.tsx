import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Question = {
  title: string;
  /** Says what will happen, or what will go. */ body: string;
  action: string;
  destructive?: boolean;
  /** A harsher second choice. Taking it answers no to the question itself. */
  also?: { label: string; onPress: () => unknown };
};

const useQuestion = create<{ asked?: Question & { resolve: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean): void {
  useQuestion.getState().asked?.resolve(agreed);
  useQuestion.setState({ asked: undefined });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  // A question can name a client, so it must not outlive its account.
  useEffect(() => () => answer(false), []);
  if (!asked) return null;
  const footer = (
    <>
      <Button fill variant="outline" label={t('cancel')} onPress={() => answer(false)} />
      <Button
        fill
        variant={asked.destructive ? 'danger' : 'primary'}
        label={asked.action}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Sheet title={asked.title} onClose={() => answer(false)} footer={footer}>
      <Text>{asked.body}</Text>
      {asked.also && (
        <Button
          variant="dangerOutline"
          label={asked.also.label}
          onPress={() => {
            answer(false);
            return asked.also?.onPress();
          }}
        />
      )}
    </Sheet>
  );
}

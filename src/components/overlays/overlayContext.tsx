import {useMemo, useState, type PropsWithChildren} from 'react';
import {createRequiredContext} from '../../context/requiredContext';
import type {Tone} from '../../theme/theme';

export interface ToastMessage {
  text: string;
  tone?: Tone;
  action?: {label: string; onPress(): void};
}

export interface Question {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

interface Overlays {
  toast(message: ToastMessage): void;
  /** Resolves to whether the user confirmed. */
  ask(question: Question): Promise<boolean>;
}

function useOverlayState() {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const [question, setQuestion] = useState<
    (Question & {answer(confirmed: boolean): void}) | null
  >(null);
  const [hosts, setHosts] = useState<string[]>([]);
  return {message, setMessage, question, setQuestion, hosts, setHosts};
}

const [OverlaysContext, useOverlays] =
  createRequiredContext<Overlays>('OverlayProvider');
const [ShownContext, useShownOverlays] =
  createRequiredContext<ReturnType<typeof useOverlayState>>('OverlayProvider');

export {useOverlays, useShownOverlays};

export function OverlayProvider({children}: PropsWithChildren) {
  const state = useOverlayState();
  const {setMessage, setQuestion} = state;
  const overlays = useMemo<Overlays>(
    () => ({
      toast: setMessage,
      ask: question =>
        new Promise(resolve =>
          setQuestion({
            ...question,
            answer(confirmed) {
              setQuestion(null);
              resolve(confirmed);
            },
          }),
        ),
    }),
    [setMessage, setQuestion],
  );
  return (
    <OverlaysContext value={overlays}>
      <ShownContext value={state}>{children}</ShownContext>
    </OverlaysContext>
  );
}

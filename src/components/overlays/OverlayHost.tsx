import {useCallback, useEffect, useId} from 'react';
import {Dialog} from './Dialog';
import {useShownOverlays} from './overlayContext';
import {ToastCard} from './ToastCard';

/**
 * Draws the toast and the dialog. The app has one host and each sheet another;
 * the newest draws, since nothing outside a native modal shows above it.
 */
export function OverlayHost() {
  const id = useId();
  const {message, setMessage, question, hosts, setHosts} = useShownOverlays();
  const hideToast = useCallback(() => setMessage(null), [setMessage]);

  useEffect(() => {
    // An earlier toast would cover the sheet that is opening.
    hideToast();
    setHosts(others => [...others, id]);
    return () => setHosts(all => all.filter(host => host !== id));
  }, [id, setHosts, hideToast]);

  return (
    hosts[hosts.length - 1] === id && (
      <>
        {message && <ToastCard message={message} onHide={hideToast} />}
        {question && <Dialog question={question} onAnswer={question.answer} />}
      </>
    )
  );
}

import {useRef, type DOMAttributes, type PointerEvent} from 'react';
import type {Viewport} from '../../../models/map/viewport';
import {dragged, zoomed} from './projection';

export type Move = (view: Viewport) => Viewport;

/** A finger that moves less than this is tapping. */
const SLOP = 5;
const STEP = 60;

const KEYS: Partial<Record<string, Move>> = {
  ArrowLeft: view => dragged(view, STEP, 0),
  ArrowRight: view => dragged(view, -STEP, 0),
  ArrowUp: view => dragged(view, 0, STEP),
  ArrowDown: view => dragged(view, 0, -STEP),
};

type Finger = Pick<PointerEvent, 'clientX' | 'clientY'>;

const apart = (a: Finger, b: Finger) =>
  Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

/** Drag, pinch, wheel and arrow keys. */
export function useGestures(
  move: (move: Move) => void,
): DOMAttributes<HTMLElement> {
  const fingers = useRef(new Map<number, Finger>()).current;
  const lift = ({pointerId}: PointerEvent) => fingers.delete(pointerId);
  return {
    onPointerDown: event => fingers.set(event.pointerId, event),
    onPointerMove(event) {
      const {pointerId, currentTarget: surface} = event;
      const before = fingers.get(pointerId);
      if (
        !before ||
        (!surface.hasPointerCapture(pointerId) && apart(before, event) < SLOP)
      ) {
        return;
      }
      surface.setPointerCapture(pointerId);
      const other = [...fingers.values()].find(finger => finger !== before);
      fingers.set(pointerId, event);
      move(view =>
        other
          ? zoomed(view, (apart(other, event) + 1) / (apart(other, before) + 1))
          : dragged(
              view,
              event.clientX - before.clientX,
              event.clientY - before.clientY,
            ),
      );
    },
    onPointerUp: lift,
    onPointerCancel: lift,
    onPointerLeave: lift,
    onWheel: ({deltaY}) => move(view => zoomed(view, 2 ** (-deltaY / 300))),
    onKeyDown({key}) {
      const step = KEYS[key];
      if (step) {
        move(step);
      }
    },
  };
}

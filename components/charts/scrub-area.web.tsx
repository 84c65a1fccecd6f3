// A browser tells a drag from a scroll by itself. Gesture Handler would bring Reanimated, too large for the web bundle.
import type { PointerEvent, ReactNode } from 'react';

import type { ScrubAreaProps } from './scrub-area';

export function ScrubArea({ onScrub, children }: ScrubAreaProps): ReactNode {
  function follow({ currentTarget, pointerId, clientX }: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId))
      onScrub(clientX - currentTarget.getBoundingClientRect().left);
  }

  return (
    <div
      className="cursor-ew-resize touch-pan-y select-none"
      onPointerDown={({ currentTarget, pointerId }) => currentTarget.setPointerCapture(pointerId)}
      onPointerMove={(event) => Math.abs(event.movementX) >= Math.abs(event.movementY) && follow(event)}
      onPointerUp={follow}
    >
      {children}
    </div>
  );
}

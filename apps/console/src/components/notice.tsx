import clsx from 'clsx';
import { CircleAlert } from 'lucide-react';
import type { PropsWithChildren } from 'react';

import { TONE_CLASSES, type Tone } from './badge';

/** Inside a `Card` it is a band from edge to edge. */
export function Notice({
  tone,
  role,
  children,
}: PropsWithChildren<{ tone: Tone; role?: 'alert' }>) {
  return (
    <p
      role={role}
      className={clsx(
        'flex gap-2.5 rounded-control px-4 py-3 font-medium wrap-anywhere in-[section]:rounded-none in-[section]:px-5',
        TONE_CLASSES[tone],
      )}
    >
      <CircleAlert size={18} className="mt-px" />
      {children}
    </p>
  );
}

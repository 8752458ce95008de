import { formatPhone } from '@porukam/api/format';
import clsx from 'clsx';
import { User } from 'lucide-react';
import Link from 'next/link';

import { useFormatters } from '../lib/format';

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  const [initial] = name.toUpperCase();
  return (
    <span
      aria-hidden
      className={clsx(
        'grid shrink-0 place-items-center rounded-full bg-accent-container font-semibold text-accent',
        isLarge ? 'size-14 text-xl' : 'size-9',
      )}
    >
      {initial ?? <User size={18} />}
    </span>
  );
}

type PersonProps = { name: string; phone?: string; href?: string; hasAvatar?: boolean };

export function Person({ name, phone, href, hasAvatar }: PersonProps) {
  const displayedName = useFormatters().formatPersonName(name);
  return (
    <div className="flex items-center gap-3">
      {hasAvatar && <Avatar name={name} />}
      <div className="grid w-max max-w-36 justify-items-start xl:max-w-44 *:max-w-full *:truncate">
        {href ? (
          <Link href={href} prefetch={false} title={displayedName} className="link">
            {displayedName}
          </Link>
        ) : (
          <span title={displayedName} className="font-medium">
            {displayedName}
          </span>
        )}
        {phone && <span className="text-caption text-secondary">{formatPhone(phone)}</span>}
      </div>
    </div>
  );
}

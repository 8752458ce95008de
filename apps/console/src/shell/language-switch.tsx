import { Languages } from 'lucide-react';

import { setLanguage } from '../i18n';
import { useFormatters } from '../lib/format';

const LANGUAGE_NAMES = { ru: 'Русский', en: 'English' };

/** Names the other language in that language, so that anyone can find their own. */
export function LanguageSwitch({ className }: { className: string }) {
  const otherLanguage = useFormatters().language === 'ru' ? 'en' : 'ru';
  return (
    <button
      type="button"
      lang={otherLanguage}
      onClick={() => setLanguage(otherLanguage)}
      className={className}
    >
      <Languages size={18} />
      {LANGUAGE_NAMES[otherLanguage]}
    </button>
  );
}

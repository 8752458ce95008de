const NATIONAL_LENGTH = 10;

/** The digits that follow +7, from a number typed or pasted with or without a leading 7 or 8. */
export function extractNationalDigits(text: string) {
  const digits = text.replace(/\D/g, '');
  // A mobile number starts with 9, so the prefix is recognised from the second typed digit.
  const hasPrefix =
    /^[78]9/.test(digits) || (/^[78]/.test(digits) && digits.length > NATIONAL_LENGTH);
  return hasPrefix ? digits.slice(1) : digits;
}

/** "89000000001" → "900 000-00-01". Extra digits stay, so that validation refuses the number. */
export function formatPhoneInput(text: string) {
  const digits = extractNationalDigits(text);
  const localNumber = [digits.slice(3, 6), digits.slice(6, 8), digits.slice(8)].filter(Boolean);
  return `${digits.slice(0, 3)} ${localNumber.join('-')}`.trimEnd();
}

import { useTheme } from '../theme';

const ZERO_WIDTH_SPACE = '\u200B';

/** Returns a function that lets an e-mail or web address wrap before "@" and "." in large text. */
export function useFormatAddress(): (address: string) => string {
  const { isLargeText } = useTheme();
  return address => (isLargeText ? address.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`) : address);
}

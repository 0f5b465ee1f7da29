import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseRichText } from '../domain/richText';
import { fonts, spacing, type ColorName, type TextVariant } from '../theme';
import { Text } from './Text';

/** Left out of a link's label, so that more addresses fit on one line. */
const SECURE_SCHEME_PATTERN = /^https:\/\//;

interface LinkedTextProps {
  text: string;
  /** Receives an http, https, `tel:` or `mailto:` URL. Pass the result of `useOpenLink`. */
  onOpenLink: (url: string) => void;
  variant?: TextVariant;
  color?: ColorName;
}

/** Selectable paragraphs and lists, with tappable links, phone numbers and e-mail addresses. */
export function LinkedText({ text, onOpenLink, variant, color }: LinkedTextProps): ReactElement {
  const blocks = useMemo(() => parseRichText(text), [text]);

  return (
    <View style={styles.blocks}>
      {blocks.map(({ marker, spans }, blockIndex) => (
        <View
          key={blockIndex}
          style={[styles.block, marker && blocks[blockIndex - 1]?.marker ? styles.nextItem : null]}
        >
          {marker ? (
            <Text variant={variant} color={color} style={styles.marker}>
              {marker}
            </Text>
          ) : null}
          <Text selectable variant={variant} color={color} style={styles.text}>
            {spans.map(({ text: spanText, href }, spanIndex) =>
              href ? (
                <Text
                  key={spanIndex}
                  role="link"
                  variant={variant}
                  color="link"
                  onPress={() => onOpenLink(href)}
                  style={styles.link}
                >
                  {spanText.replace(SECURE_SCHEME_PATTERN, '')}
                </Text>
              ) : (
                spanText
              ),
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { flexDirection: 'row', gap: spacing.xs },
  nextItem: { marginTop: -spacing.sm },
  marker: { minWidth: 20, flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
  link: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
});

import { StyleSheet, View } from 'react-native';
import { getTextDirection, isolateParagraphs } from '../i18n/textDirection.js';
import { AppText } from './AppText.jsx';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;
// A blank line stays with the paragraph after it.
const PARAGRAPH_PATTERN = /\n*[^\n]+\n?/g;

/** Groups consecutive paragraphs of one direction. A line of emoji continues the previous block. */
function listBlocks(text) {
  const blocks = [];
  for (const paragraph of text.match(PARAGRAPH_PATTERN) ?? []) {
    const direction = getTextDirection(paragraph);
    const block = blocks.at(-1);
    if (block && (block.direction === direction || !LETTER_OR_DIGIT_PATTERN.test(paragraph))) {
      block.text += paragraph;
    } else {
      blocks.push({ direction, text: paragraph });
    }
  }
  return blocks;
}

function getDirectionStyle(block) {
  return block?.direction === 'rtl' ? styles.rightToLeft : styles.leftToRight;
}

/**
 * Text that a member wrote. The first letter of each paragraph sets that paragraph's direction.
 * A `numberOfLines` of 1 joins the paragraphs.
 */
export function MemberText({ children: text, style, ...props }) {
  const blocks = listBlocks(text ?? '');
  const hasBothDirections = blocks.length > 1;

  // A Text has one direction and one alignment.
  if (hasBothDirections && !props.numberOfLines) {
    return (
      <View style={styles.blocks}>
        {blocks.map((block, index) => (
          <AppText key={index} style={[getDirectionStyle(block), style]} {...props}>
            {block.text.trimEnd()}
          </AppText>
        ))}
      </View>
    );
  }
  // numberOfLines cannot span several Texts, so an excerpt keeps its word order with isolates.
  const content = hasBothDirections ? isolateParagraphs(text) : text;
  return (
    <AppText style={[getDirectionStyle(blocks[0]), style]} {...props}>
      {props.numberOfLines === 1 ? content?.replace(/\n+/g, ' ') : content}
    </AppText>
  );
}

const styles = StyleSheet.create({
  blocks: { flexShrink: 1 },
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});

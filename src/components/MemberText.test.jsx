import { render, screen } from '@testing-library/react-native';
import { MemberText } from './MemberText.jsx';

const LEFT_TO_RIGHT = { writingDirection: 'ltr', textAlign: 'left' };
const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' };
const MIXED_TEXT = 'بسم الله\n2 enfants, divorcée.';

function renderText(text, props) {
  render(<MemberText {...props}>{text}</MemberText>);
}

describe('MemberText', () => {
  it('gives each paragraph its own direction', () => {
    renderText(MIXED_TEXT);

    expect(screen.getByText('بسم الله')).toHaveStyle(RIGHT_TO_LEFT);
    expect(screen.getByText('2 enfants, divorcée.')).toHaveStyle(LEFT_TO_RIGHT);
  });

  it('keeps the blank line between two directions', () => {
    renderText('Salam\n\nبسم الله');

    expect(screen.getByText('بسم الله').props.children).toBe('\nبسم الله');
  });

  it('draws paragraphs of one direction as one text', () => {
    renderText('Salam\nÇa va ?');

    expect(screen.getByText('Salam\nÇa va ?')).toHaveStyle(LEFT_TO_RIGHT);
  });

  it('keeps a line of emoji with the paragraph above it', () => {
    renderText('بسم الله\n🤲');

    expect(screen.getByText('بسم الله\n🤲')).toHaveStyle(RIGHT_TO_LEFT);
  });

  it('does not reverse a line of digit groups under an Arabic paragraph', () => {
    renderText('رقم والدي\n06 39 98 12 34');

    expect(screen.getByText('06 39 98 12 34')).toHaveStyle(LEFT_TO_RIGHT);
  });

  it('isolates each paragraph inside one text when numberOfLines is set', () => {
    renderText(MIXED_TEXT, { numberOfLines: 2 });

    expect(screen.getByText('\u2068بسم الله\u2069\n\u20682 enfants, divorcée.\u2069')).toHaveProp(
      'numberOfLines',
      2,
    );
  });

  it('joins the isolated paragraphs when numberOfLines is 1', () => {
    renderText(MIXED_TEXT, { numberOfLines: 1 });

    expect(screen.getByText(/enfants/).props.children).toBe(
      '\u2068بسم الله\u2069 \u20682 enfants, divorcée.\u2069',
    );
  });
});

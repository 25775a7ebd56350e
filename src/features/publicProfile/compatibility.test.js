import { createProfile } from '../../../test/fixtures/discovery.js';
import { listHighlightKeys, roundBreakdown } from './compatibility.js';

function roundPoints(pointsByPart) {
  return roundBreakdown(pointsByPart.map(points => ({ points }))).map(entry => entry.points);
}

describe('roundBreakdown', () => {
  it('adds up to a score of 42 where rounding each part would give 43', () => {
    expect(roundPoints([17.5, 10, 7, 0, 0, 7.5])).toEqual([18, 10, 7, 0, 0, 7]);
  });

  it('keeps full and empty parts that follow a fraction', () => {
    expect(roundPoints([26.25, 20 / 3, 15, 0, 5, 15])).toEqual([26, 7, 15, 0, 5, 15]);
  });
});

describe('listHighlightKeys', () => {
  it('puts a shared priority after practice and timeline', () => {
    expect(listHighlightKeys(createProfile(), ['faith', 'family'])).toEqual([
      'discovery.highlights.practice',
      'discovery.highlights.timeline',
      'options.priorities.family',
    ]);
  });

  it('omits an answer that is only close', () => {
    const profile = createProfile({
      scoreBreakdown: [{ part: 'timeline', points: 7, maxPoints: 15 }],
    });

    expect(listHighlightKeys(profile, ['travel'])).toEqual([]);
  });
});

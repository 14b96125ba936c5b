import { getAge } from '../../../src/domain/dates/age';
import { createEvent } from '../../support/factories';

function getAgeIn2027(category, originYear) {
  return getAge({ event: createEvent({ category, originYear }), date: '2027-06-01' });
}

test('a birthday has an age but is never a milestone', () => {
  expect(getAgeIn2027('birthday', 2002)).toEqual({ yearCount: 25, isMilestone: false });
});

test('the milestones are 1, 5, 10, 25, 50 and every 5 years after', () => {
  const yearCounts = Array.from({ length: 70 }, (_, index) => index + 1);

  const milestones = yearCounts.filter(
    (count) => getAgeIn2027('anniversary', 2027 - count).isMilestone,
  );

  expect(milestones).toEqual([1, 5, 10, 25, 50, 55, 60, 65, 70]);
});

test.each([
  ['birthday', null],
  ['birthday', 2027],
  ['anniversary', 2027],
  ['work', 2000],
])('category %s with origin year %s has no age in 2027', (category, originYear) => {
  expect(getAgeIn2027(category, originYear)).toBeNull();
});

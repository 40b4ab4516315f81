import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { content, findIds, listTexts } from '../../test/bundledContent';
import { removeKeyTermMarks } from '../domain/keyTerms';
import { readBundledContentFile } from './bundledContentFiles';

const { en, ko } = content.editions;
const koreanCards = content.cards.map(ko.getCard);
const koreanQuestions = content.questions.map(ko.getQuestion);

const HANGUL = /\p{Script=Hangul}/u;
const NUMBER = /\d+(?:\.\d+)?/g;
// A number or a range with a unit. Korean writes small counts and ordinals in digits where English
// uses words, so only measurements must agree.
const MEASUREMENT =
  /\d+(?:\.\d+)?(?:\s*(?:–|~|-|to|and)\s*\d+(?:\.\d+)?)?\s*(?:mm|[µμ]m|cm|°|℃|%|ppm|[MG]Pa|psi|kg|mg|m[Ll])/g;

/** Replaces each text of `value` by whether it is non-empty, and keeps the nesting. */
function getShape(value) {
  if (typeof value === 'string') return value !== '';
  return Array.isArray(value) ? value.map(getShape) : mapValues(value, getShape);
}

/** Leaves out the fields that only the base file has, and those without a value. */
function getTextShape(record) {
  return getShape(pickBy(record, (value, field) => listTexts({ [field]: value }).length > 0));
}

function joinTexts(record) {
  return removeKeyTermMarks(listTexts(record).join(' ')).replace(/(?<=\d),(?=\d{3})/g, '');
}

function hasEveryMeasurement(record, otherRecord) {
  const numbers = new Set(joinTexts(otherRecord).match(NUMBER)?.map(Number));
  const measurements = joinTexts(record).match(MEASUREMENT) ?? [];
  return measurements
    .flatMap((text) => text.match(NUMBER))
    .every((text) => numbers.has(Number(text)));
}

describe.each(content.subjects)('$id', ({ id: subjectId }) => {
  const readRecords = (name) => readBundledContentFile(`${subjectId}/${name}`);

  test.each(['topics', 'concepts', 'questions'])('ko/%s has the IDs of the base file', (name) => {
    const listIds = (records) => records.map(({ id }) => id);
    expect(listIds(readRecords(`ko/${name}`))).toEqual(listIds(readRecords(name)));
  });

  test.each(['concepts', 'questions'])(
    'ko/%s has the fields, choice counts and table shapes of the base file',
    (name) => {
      const koreanRecords = readRecords(`ko/${name}`);
      expect(
        findIds(
          readRecords(name),
          (record, index) => !isEqual(getTextShape(record), getTextShape(koreanRecords[index])),
        ),
      ).toEqual([]);
    },
  );
});

test('both languages give the same measurements', () => {
  const pairs = [
    ...koreanCards.map((card) => ({ id: card.id, korean: card, english: en.getCard(card) })),
    ...koreanQuestions.map((question) => ({
      id: question.id,
      korean: question,
      english: en.getQuestion(question),
    })),
  ];
  expect(
    findIds(
      pairs,
      ({ korean, english }) =>
        !hasEveryMeasurement(korean, english) || !hasEveryMeasurement(english, korean),
    ),
  ).toEqual([]);
});

test('every subject and topic has a Korean name', () => {
  const names = [
    ...content.subjects.map(({ id }) => ko.getSubjectName(id)),
    ...content.topics.map(ko.getTopicName),
  ];
  expect(names.filter((name) => !HANGUL.test(name))).toEqual([]);
});

test('every definition, example, summary and explanation is a sentence in 한다체', () => {
  const isPlainStyle = (text) =>
    text === undefined || /(?<!니)다(\([^)]*\))?\.$|아니다\.$/.test(removeKeyTermMarks(text));
  expect(
    findIds(
      [...koreanCards, ...koreanQuestions],
      ({ definition, example, simplyPut, explanation }) =>
        ![definition, example, simplyPut, explanation].every(isPlainStyle),
    ),
  ).toEqual([]);
});

test("every five-choice stem ends in the exam's form", () => {
  expect(
    findIds(
      koreanQuestions,
      ({ type, stem }) => type === 'mcq' && !/[은는]\?( ?\(.*\))?$/.test(stem),
    ),
  ).toEqual([]);
});

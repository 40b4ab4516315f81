import uniq from 'lodash/uniq';
import { calculateShare, content, findIds, listTexts } from '../../test/bundledContent';
import { splitAtKeyTerms } from '../domain/keyTerms';

const NEAR_DUPLICATE_SIMILARITY = 0.8;

const RULES_BY_LANGUAGE = {
  en: {
    choiceReference: /of the above/i,
    choiceNumber: /\b(choice|option) [1-5]\b/i,
    absoluteWord: /\b(always|never)\b/i,
    emptyNote: /\b(is|are) (incorrect|wrong)\.$/i,
  },
  ko: {
    choiceReference: /모두 (옳|맞|정답)|이상 모두|정답 없음/,
    choiceNumber: /(보기|선지|선택지) ?[1-5①-⑤]|[①-⑤]번/,
    absoluteWord: /항상|언제나|절대로/,
    emptyNote: /^(틀린|옳지 않은) (설명|보기)이다|오답이다/,
  },
};

/** Returns the ID pairs whose word sets in `field` reach the Jaccard similarity limit. */
function findNearDuplicates(records, field) {
  const wordSets = records.map(
    (record) => new Set(record[field].toLowerCase().match(/[\p{L}\p{N}]+/gu)),
  );
  const pairs = [];
  wordSets.forEach((wordSet, index) => {
    const words = [...wordSet];
    wordSets.slice(0, index).forEach((otherSet, otherIndex) => {
      const sharedCount = words.filter((word) => otherSet.has(word)).length;
      const similarity = sharedCount / (wordSet.size + otherSet.size - sharedCount);
      if (similarity >= NEAR_DUPLICATE_SIMILARITY)
        pairs.push([records[otherIndex].id, records[index].id]);
    });
  });
  return pairs;
}

describe.each(Object.entries(RULES_BY_LANGUAGE))('in %s', (language, rules) => {
  const edition = content.editions[language];
  const cards = content.cards.map(edition.getCard);
  const questions = content.questions.map(edition.getQuestion);
  const mcqQuestions = questions.filter(({ type }) => type === 'mcq');
  const listMarkedTexts = (card) => [card.definition, ...card.characteristics];

  test('no two stems are near-duplicates', () => {
    // A statement question's stem only names its subject, so its choices tell it apart.
    const texts = questions.map(({ id, stem, choices, isStatement }) => ({
      id,
      text: isStatement ? [stem, ...choices].join(' ') : stem,
    }));
    expect(findNearDuplicates(texts, 'text')).toEqual([]);
  });

  test('no two titles are near-duplicates', () => {
    expect(findNearDuplicates(cards, 'title')).toEqual([]);
  });

  test('every multiple-choice question has five distinct choices', () => {
    expect(findIds(mcqQuestions, ({ choices }) => uniq(choices).length !== 5)).toEqual([]);
  });

  test('every wrong choice has a note, and no key has one', () => {
    const hasNotes = ({ choices, choiceNotes, answer }) =>
      choices.every((_choice, index) => Boolean(choiceNotes?.[index]) === (index !== answer));
    expect(findIds(mcqQuestions, (question) => !hasNotes(question))).toEqual([]);
  });

  test('no note only says that its choice is wrong', () => {
    expect(
      findIds(mcqQuestions, ({ choiceNotes }) =>
        choiceNotes?.some((note) => rules.emptyNote.test(note)),
      ),
    ).toEqual([]);
  });

  test('no choice refers to the other choices', () => {
    expect(
      findIds(questions, ({ choices }) =>
        choices.some((choice) => rules.choiceReference.test(choice)),
      ),
    ).toEqual([]);
  });

  test('no question refers to a choice by its number', () => {
    expect(
      findIds(questions, (question) => rules.choiceNumber.test(listTexts(question).join(' '))),
    ).toEqual([]);
  });

  test('no O/X statement contains an absolute word', () => {
    expect(
      findIds(questions, ({ type, stem }) => type === 'ox' && rules.absoluteWord.test(stem)),
    ).toEqual([]);
  });

  test('every card has two to six key terms', () => {
    const countKeyTerms = (card) =>
      listMarkedTexts(card)
        .flatMap(splitAtKeyTerms)
        .filter(({ isKeyTerm }) => isKeyTerm).length;
    expect(findIds(cards, (card) => countKeyTerms(card) < 2 || countKeyTerms(card) > 6)).toEqual(
      [],
    );
  });

  test('every key term mark is closed', () => {
    expect(
      findIds(cards, (card) =>
        listMarkedTexts(card).some((text) => text.split('**').length % 2 === 0),
      ),
    ).toEqual([]);
  });

  test('only definitions and characteristics have key term marks', () => {
    const records = [
      ...questions,
      ...cards.map(({ definition, characteristics, ...card }) => card),
    ];
    expect(findIds(records, (record) => listTexts(record).join().includes('**'))).toEqual([]);
  });

  test('every medical-law card has a legal basis', () => {
    expect(
      findIds(cards, ({ subjectId, legalBasis }) => subjectId === 'medical-law' && !legalBasis),
    ).toEqual([]);
  });

  test('every check note has a year', () => {
    expect(
      findIds(cards, ({ needsCheck, checkNote }) => needsCheck && !/\b20\d\d\b/.test(checkNote)),
    ).toEqual([]);
  });

  test.each(content.subjects)(
    '$id has the single longest choice as the key in at most 30%',
    ({ id }) => {
      const isKeyLongest = ({ choices, answer }) =>
        choices.every(
          (choice, index) => index === answer || choice.length < choices[answer].length,
        );
      const subjectQuestions = mcqQuestions.filter(({ subjectId }) => subjectId === id);
      expect(calculateShare(subjectQuestions, isKeyLongest)).toBeLessThanOrEqual(0.3);
    },
  );
});

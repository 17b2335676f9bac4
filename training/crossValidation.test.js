import { splitFolds } from './crossValidation.mjs';

const examples = Array.from({ length: 30 }, (_value, index) => ({
  text: `text ${index}`,
  situationIndex: Math.floor(index / 3),
}));

it('validates every example exactly once', () => {
  const validatedTexts = splitFolds(examples)
    .flatMap(fold => fold.validationExamples)
    .map(({ text }) => text);

  expect(validatedTexts.sort()).toEqual(
    examples.map(({ text }) => text).sort(),
  );
});

it('keeps a situation on one side of each fold', () => {
  const leakedExamples = splitFolds(examples).flatMap(fold =>
    fold.validationExamples.filter(({ situationIndex }) =>
      fold.trainingExamples.some(
        item => item.situationIndex === situationIndex,
      ),
    ),
  );

  expect(leakedExamples).toEqual([]);
});

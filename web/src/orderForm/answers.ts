import { listAnswerValues, listQuestions } from '../../../src/domain/questions';
import type { Answer, PublicPage, Question } from '../types';
import type { Answers, Draft } from './draft';

/** `menuItemId` selects that item's questions; without it, those asked once per order. */
function listAnsweredQuestions(
  page: PublicPage,
  answers: Answers,
  menuItemId?: string,
): Question[] {
  return listQuestions(page.form.blocks, menuItemId).filter(
    question => listAnswerValues(answers[question.id]).length > 0,
  );
}

/** Excludes blank answers and those to questions that the form no longer has. */
export function pickCurrentAnswers(
  page: PublicPage,
  answers: Answers,
  menuItemId?: string,
): Answers {
  return Object.fromEntries(
    listAnsweredQuestions(page, answers, menuItemId).map(({ id }) => [id, answers[id]]),
  );
}

/** Converts answers to the shape in which a placed order holds them. */
export function describeAnswers(
  page: PublicPage,
  draft: Draft,
  answers: Answers,
  menuItemId?: string,
): Answer[] {
  return listAnsweredQuestions(page, answers, menuItemId).map(({ id, label, type }) => {
    const values = listAnswerValues(answers[id]);
    const photos = (type === 'photo' ? values : []).map(photoId => ({
      id: photoId,
      url: draft.thumbnailUrls[photoId],
      thumbnailUrl: draft.thumbnailUrls[photoId],
    }));
    return { questionId: id, label, type, values, photos };
  });
}
